const UNSAFE_SEGMENT = /^\.{0,2}$|[\\\0]/;

/** Splits a relative path, refusing any that could leave its folder. */
export function pathSegments(path) {
  const segments = path.split('/');
  if (segments.some(segment => UNSAFE_SEGMENT.test(segment))) {
    throw new Error(`"${path}" is not a path inside the folder.`);
  }
  return segments;
}
