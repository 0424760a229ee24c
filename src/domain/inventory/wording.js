// "B47", or "B47–B51" for several.
export const tagRange = tagged =>
  [...new Set([tagged[0].tagLabel, tagged[tagged.length - 1].tagLabel])].join(
    '–',
  );
