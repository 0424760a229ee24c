import { splitPartName } from './parts.js';
import { readEntryLine } from './spoken.js';

// An item's volume follows what it is called.

const findEntryNamed = (name, catalog) => {
  const [item, ...others] = readEntryLine(name, catalog);
  return others.length === 0
    ? catalog.findEntry(item?.catalogItemId)
    : undefined;
};

export const withVolumeOfName = (form, catalog) => {
  const entry = findEntryNamed(form.name, catalog);
  return {
    ...form,
    catalogItemId: entry?.id ?? null,
    cubicFeet: entry?.cubicFeet ?? 0,
  };
};

// A part that is given the name of another item in parts takes its set along
// when it is saved. Until then the form holds the whole item's volume.
const withPartName = (form, name, catalog) => {
  const { name: wholeName, part } = splitPartName(name);
  const whole = findEntryNamed(wholeName, catalog);
  const renamed = { ...form, name };
  if (whole?.parts && (!part || whole.id !== form.catalogItemId)) {
    return {
      ...renamed,
      catalogItemId: whole.id,
      cubicFeet: whole.cubicFeet,
      allParts: whole.parts,
    };
  }
  return part
    ? renamed
    : { ...withVolumeOfName(renamed, catalog), allParts: [] };
};

// A carton keeps its size whatever it is called, and any item its volume while
// the name still says the same thing.
export const withName = (form, name, catalog) => {
  if (form.isPart) {
    return withPartName(form, name, catalog);
  }
  const entry = catalog.findEntry(form.catalogItemId);
  const renamed = { ...form, name };
  const named = findEntryNamed(name, catalog);
  const isSameThing =
    (form.carton && entry?.carton && !named?.carton) ||
    (entry && name.startsWith(entry.name)) ||
    named?.id === entry?.id;
  return isSameThing
    ? renamed
    : { ...withVolumeOfName(renamed, catalog), parts: [], allParts: [] };
};
