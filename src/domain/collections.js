export const pick = (record, names) =>
  Object.fromEntries(names.map(name => [name, record[name]]));

export const mapValues = (object, map) =>
  Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, map(value)]),
  );

export const sumOf = (list, valueOf) =>
  list.reduce((sum, one) => sum + valueOf(one), 0);

// Map.groupBy, which Node 20 lacks.
export const groupBy = (list, keyOf) => {
  const groups = new Map();
  for (const one of list) {
    const key = keyOf(one);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(one);
  }
  return groups;
};

export const inGroupsOf = (size, list) =>
  Array.from({ length: Math.ceil(list.length / size) }, (_, at) =>
    list.slice(at * size, (at + 1) * size),
  );
