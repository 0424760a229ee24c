/** The movers' condition codes, commonest first. */
export const conditions = Object.entries({
  SC: 'Scratched',
  CH: 'Chipped',
  G: 'Gouged',
  R: 'Rubbed',
  D: 'Dented',
  M: 'Marred',
  L: 'Loose',
  SO: 'Soiled',
  ST: 'Stained',
  T: 'Torn',
  Z: 'Cracked',
  BR: 'Broken',
  W: 'Badly worn',
  F: 'Faded',
  BE: 'Bent',
  RU: 'Rusted',
  P: 'Peeling',
  CR: 'Crushed',
  BU: 'Burned',
  MI: 'Mildew',
  MO: 'Motheaten',
  S: 'Stretched',
  SH: 'Short',
  MCU: 'Mechanical condition unknown',
  CU: 'Contents and condition unknown',
}).map(([code, word]) => ({ code, word }));

/** The locations, commonest first, each with the number that crews write. */
export const locations = Object.entries({
  top: 10,
  bottom: 2,
  left: 5,
  right: 8,
  front: 4,
  rear: 7,
  side: 9,
  corner: 3,
  edge: 12,
  leg: 6,
  drawer: 16,
  arm: 1,
  door: 17,
  seat: 15,
  center: 13,
  inside: 14,
  shelf: 18,
  veneer: 11,
  hardware: 19,
}).map(([word, number]) => ({ word, number }));

export const conditionWords = new Map(
  conditions.map(({ code, word }) => [code, word]),
);
export const locationNumbers = new Map(
  locations.map(({ word, number }) => [word, number]),
);
