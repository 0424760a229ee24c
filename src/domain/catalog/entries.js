import bedroom from './data/bedroom.js';
import cartons from './data/cartons.js';
import garage from './data/garage.js';
import kitchen from './data/kitchen.js';
import living from './data/living.js';
import office from './data/office.js';
import sport from './data/sport.js';

// The data files are tables. A heading sets the defaults for the rows under it:
//   # category | default room | icon | options
//   name | cubic feet | synonyms | options
// Options are split at semicolons: carton, serial, value, short: …, icon: …, parts: …
// Saved items refer to ids, and an id follows from the name: when renaming, add "id: old-id".

const bedParts = 'headboard, footboard, rails, mattress, box spring';

const optionReaders = {
  carton: () => ({ carton: true }),
  serial: () => ({ serial: true }),
  value: () => ({ highValue: true }),
  id: id => ({ id }),
  short: short => ({ short }),
  icon: icon => ({ icon }),
  parts: parts => ({ parts: (parts === 'bed' ? bedParts : parts).split(', ') }),
};

const readOptions = text =>
  Object.assign(
    {},
    ...(text?.split('; ') ?? []).map(option => {
      const [key, value] = option.split(': ');
      return optionReaders[key](value);
    }),
  );

const makeSlug = name =>
  name
    .toLowerCase()
    .replace(/'/g, '')
    .replace(/[^a-z0-9]+/g, '-');

const readTable = table => {
  const entries = [];
  let defaults;
  for (const line of table.trim().split('\n')) {
    if (line.startsWith('# ')) {
      const [category, defaultRoom, icon, options] = line.slice(2).split(' | ');
      defaults = { category, defaultRoom, icon, ...readOptions(options) };
    } else {
      const [name, cubicFeet, synonyms, options] = line.split(' | ');
      entries.push({
        id: makeSlug(name),
        name,
        cubicFeet: Number(cubicFeet),
        synonyms: synonyms.split(', '),
        ...defaults,
        ...readOptions(options),
      });
    }
  }
  return entries;
};

export const catalog = [
  living,
  bedroom,
  kitchen,
  office,
  garage,
  sport,
  cartons,
].flatMap(readTable);

/** When the bundled entries last changed, in milliseconds. Phones refresh from this point on. */
export const catalogUpdatedAt = Date.UTC(2027, 0, 6);

export const cartonSizes = catalog.filter(entry => entry.carton);
