const SPELLINGS = {
  mps: 'ms',
  sch: 's',
  tch: 'C',
  chr: 'kr',
  ch: 'C',
  sh: 's',
  sz: 's',
  cz: 's',
  tz: 's',
  ts: 's',
  ph: 'f',
  th: 't',
  ght: 't',
  gh: '',
  dg: 'j',
  ce: 'se',
  ci: 'si',
  cy: 'si',
  ge: 'je',
  qu: 'k',
  ai: 'e',
  ay: 'e',
  ur: 'er',
  ew: 'u',
  eaux: 'o',
  c: 'k',
  q: 'k',
  x: 'ks',
  z: 's',
  d: 't',
};
const OPENINGS = {
  kn: 'n',
  wr: 'r',
  wh: 'w',
  ps: 's',
  pf: 'f',
  phoe: 'fe',
  zh: 'j',
  gh: 'g',
  nguy: 'wi',
  newy: 'wi',
  nw: 'w',
  x: 's',
  mac: 'mc',
  sea: 'sha',
};
const SPELLING = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');
const OPENING = new RegExp(`^(${Object.keys(OPENINGS).join('|')})`);

/**
 * Keys that words which sound alike in English share: their consonants, and
 * whether the first vowel is a front or a back one. "ch" gives two keys, since
 * it sounds as in Nichols or as in Chavez.
 */
export function soundKeys(word) {
  if (!/^[a-z]+$/.test(word)) {
    return [];
  }
  const sounds = word
    .replace(OPENING, letters => OPENINGS[letters])
    .replace(SPELLING, letters => SPELLINGS[letters])
    .replace(/w(?=[aeiouy])/g, 'v');
  const vowel = /^[^aou]*[eiy]/.test(sounds) ? 'e' : 'a';
  const opening = /^[aeiou]/.test(sounds) ? '' : sounds[0];
  const key = opening + sounds.slice(1).replace(/v/g, 'f');
  const spoken = key.includes('C') ? ['k', 's'] : [''];
  return spoken.map(sound =>
    `${vowel}${opening ? '' : '_'}${key}`
      .replace(/C/g, sound)
      .replace(/([^aeiouy])\1+/g, '$1')
      .replace(
        /^(..)(.*)$/,
        (_, head, tail) => head + tail.replace(/[aeiouyhw]/g, ''),
      ),
  );
}
