export const pick = (record, names) =>
  Object.fromEntries(names.map(name => [name, record[name]]));

export const mapValues = (object, map) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, map(value)]),
  );

export const sumBy = (list, readValue) =>
  list.reduce((sum, one) => sum + readValue(one), 0);

// Adds to the list that a Map holds under `key`.
export const append = (lists, key, one) => {
  const list = lists.get(key);
  if (list) {
    list.push(one);
  } else {
    lists.set(key, [one]);
  }
};

// Map.groupBy, which Node 20 lacks.
export const groupBy = (list, findKey) => {
  const groups = new Map();
  for (const one of list) {
    append(groups, findKey(one), one);
  }
  return groups;
};

export const splitIntoGroups = (size, list) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) =>
    list.slice(at * size, (at + 1) * size),
  );
