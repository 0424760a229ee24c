const isPlain = value => Array.isArray(value) || value?.constructor === Object;

export const isShallowEqual = (a, b) => {
  if (Object.is(a, b)) {
    return true;
  }
  if (!isPlain(a) || !isPlain(b) || a.constructor !== b.constructor) {
    return false;
  }
  const keys = Object.keys(a);
  return (
    keys.length === Object.keys(b).length &&
    keys.every(key => key in b && Object.is(a[key], b[key]))
  );
};
