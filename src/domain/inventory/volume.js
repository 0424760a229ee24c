import { splitPartName } from './parts.js';
import { readEntryLine } from './spoken.js';

// An item's volume follows what it is called.

const findEntryNamed = (name, catalog) => {
  const [item, ...others] = readEntryLine(name, catalog);
  return others.length === 0 ? catalog.entryOf(item?.catalogItemId) : undefined;
};

export const withVolumeOfName = (form, catalog) => {
  const entry = findEntryNamed(form.name, catalog);
  return {
    ...form,
    catalogItemId: entry?.id ?? null,
    cubicFeet: entry?.cubicFeet ?? 0,
  };
};

// A carton keeps its size whatever it is called, a part its share, and any item
// its volume while the name still says the same thing.
export const withName = (form, name, catalog) => {
  const entry = catalog.entryOf(form.catalogItemId);
  const renamed = { ...form, name };
  const named = findEntryNamed(name, catalog);
  const isSameThing =
    (form.carton && entry?.carton && !named?.carton) ||
    (form.isPart && splitPartName(name).part !== undefined) ||
    (entry && name.startsWith(entry.name)) ||
    named?.id === entry?.id;
  return isSameThing
    ? renamed
    : { ...withVolumeOfName(renamed, catalog), parts: [] };
};
