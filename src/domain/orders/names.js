import { compact, wordSet } from '../words.js';

const TITLES = wordSet(`mr mrs ms miss mx dr prof rev fr sir dame hon sr sra
  pvt spc cpl sgt ssg ssgt sfc msgt tsgt lt capt cpt maj col ltc gen cdr adm`);
const SUFFIXES = wordSet(`jr sr junior senior ii iii iv 2nd 3rd esq phd md dds
  dvm rn cpa ret usa usaf usn usmc`);
export const PARTICLES =
  wordSet(`de del dela della der den di da das do dos du la las
  le los van von ter ten st saint san santa bin ibn al el mac mc`);
// These are given names too, so they count as particles only in mid-name.
const GIVEN_NAMES = wordSet('al van della mac le do di el bin da san santa');
const COMPANY_WORDS = wordSet(`inc incorporated llc llp lp ltd limited plc pllc
  pc gmbh corp corporation co company group holdings partners associates sons
  brothers bros enterprises industries international services solutions systems
  technologies consulting logistics moving movers storage properties realty
  insurance agency university college school academy hospital clinic dental
  medical foundation institute museum library department office offices studio
  studios labs supply restaurant cafe bakery hotel center centre trust estate
  software electric plumbing auto market store shop law
  firm manufacturing construction furniture motors of`);
// Surnames as well: "Charlotte Church" is a person, "First Baptist Church" is not.
const LONG_NAME_ENDINGS = wordSet('church bank temple');
const HOUSEHOLD = wordSet('family household residence');

const isIn = (set, word) => set.has(compact(word));
const wordsIn = text => text.split(' ').filter(Boolean);

function isCompany(words) {
  return (
    // "Joe's Pizza" and "Barnes & Noble" hold no surname to pick.
    words.some(word => /\w['’]s$/i.test(word)) ||
    (words.length === 3 && /^(&|and|\+)$/i.test(words[1])) ||
    words.slice(1).some(word => isIn(COMPANY_WORDS, word)) ||
    (words.length > 2 && isIn(LONG_NAME_ENDINGS, words[words.length - 1]))
  );
}

function withoutHonorifics(words) {
  const name = [...words];
  while (name.length > 1 && isIn(TITLES, name[0])) {
    name.shift();
  }
  while (name.length > 1 && isIn(SUFFIXES, name[name.length - 1])) {
    name.pop();
  }
  return name;
}

function readSurname(words) {
  const name = withoutHonorifics(words);
  let start = name.length - 1;
  // An initial alone names nobody.
  if (/^[a-z]\.?$/i.test(name[start])) {
    return name.join(' ');
  }
  while (start > 0 && isIn(PARTICLES, name[start - 1])) {
    start -= 1;
  }
  const startsWithGivenName =
    start === 0 &&
    name.length > 1 &&
    name[0] === words[0] &&
    /^[A-Z]/.test(name[0]) &&
    isIn(GIVEN_NAMES, name[0]) &&
    !/^de[rn]$/i.test(name[1]);
  return name.slice(startsWithGivenName ? 1 : start).join(' ');
}

/** "John & Mary Smith" share a surname; "John Smith & Mary Jones" do not. */
function readSurnames(text) {
  const people = text.split(/ (?:and|&|\+|\/) /i).map(wordsIn);
  const named = people.filter(
    (words, position) =>
      position === people.length - 1 ||
      withoutHonorifics(words).filter(word => compact(word).length > 1).length >
        1,
  );
  return [...new Set(named.map(readSurname))].join(' & ');
}

/** The name that a card shows: a person's surname, or a company's whole name. */
export function lastName(customerName) {
  const whole = (customerName ?? '').replace(/\s+/g, ' ').trim();
  const name =
    whole.replace(/ ?\([^()]*\)| (c\/o|-) .*| #\d+$/gi, '').trim() || whole;
  const words = wordsIn(name);
  if (isCompany(words)) {
    return name;
  }
  if (words.length > 1 && isIn(HOUSEHOLD, words[words.length - 1])) {
    const family = words.slice(0, -1).join(' ');
    return readSurnames(family.replace(/^the /i, ''));
  }
  if (/^the /i.test(name)) {
    return name;
  }
  const [first = '', ...rest] = name
    .split(',')
    .map(part => part.trim())
    .filter(Boolean);
  const surnameComesFirst = rest.some(
    part => !wordsIn(part).every(word => isIn(SUFFIXES, word)),
  );
  return surnameComesFirst
    ? withoutHonorifics(wordsIn(first)).join(' ')
    : readSurnames(first);
}
