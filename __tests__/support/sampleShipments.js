const list = text => text.split(',').map(item => item.trim());

const GIVEN_NAMES =
  list(`James, Mary, Robert, Patricia, John, Jennifer, Michael,
  Linda, David, Elizabeth, William, Barbara, Richard, Susan, Joseph, Jessica,
  Thomas, Sarah, Carlos, Karen, Daniel, Lisa, Matthew, Nancy, Anthony, Sandra,
  José, María, André, Zoë, Søren, Łukasz, Renée, Thanh, Priya, Wei, Fatima, Omar,
  Mary Ann, Dmitri, Aisha, Kenji, Chloé, Stephen, Katherine, Geoffrey, Tyrone,
  Imani, Mateo, Hannah`);
const SURNAMES = list(`Smith, Johnson, Williams, Brown, Jones, García, Miller,
  Davis, Rodríguez, Martínez, Hernández, López, Wilson, Anderson, Taylor, Moore,
  Jackson, Lee, Thompson, White, Nguyễn, Schmidt, O'Brien, O’Connor, D'Angelo,
  Müller, Kowalski, de la Cruz, van der Berg, McDonald, Patel, Kim, Chen, Okafor,
  Jørgensen, Weiß, Đặng, Phillips, Schneider, Smith-Jones`);
// Their combinations stand in for the long tail of rare names.
const OPENINGS =
  list(`Al, Ash, Bar, Bel, Black, Brad, Bren, Cal, Car, Chal, Cor,
  Dal, Dun, El, Fair, Fen, Gal, Gold, Gran, Hal, Har, Hol, Kel, Kirk, Lan, Lind,
  Mar, Mel, Mont, Nor, Os, Pem, Phil, Ral, Rosen, Schal, Stan, Thorn, Wal, Win`);
const MIDDLES = ['', ...list('a, en, er, i, ing, o, el, an, is, ow, ur')];
const ENDINGS =
  list(`berg, by, croft, dale, ez, field, ford, gan, ham, kin, land,
  ley, man, mont, ner, ov, rick, sen, ski, son, stein, ton, well, wood, worth`);
const STREETS =
  list(`Main, Oak, Maple, Cedar, Elm, Pine, Lake, Hill, Park, Church,
  Washington, Jackson, Sunset, Ridge, Mill, 2nd, 5th, Austin, River, Highland`);
const STREET_TYPES = list('St, Ave, Rd, Dr, Ln, Blvd, Ct, Street, Avenue, Way');
const CITIES =
  list(`Austin TX, Dallas TX, Houston TX, San Antonio TX, El Paso TX,
  Denver CO, Cañon City CO, Phoenix AZ, Tucson AZ, Seattle WA, Spokane WA,
  Portland OR, San José CA, Los Angeles CA, Sacramento CA, Chicago IL, O'Fallon IL,
  St. Louis MO, Kansas City MO, Nashville TN, Atlanta GA, Miami FL, Orlando FL,
  Charlotte NC, Winston-Salem NC, Boston MA, New York NY, Buffalo NY,
  Philadelphia PA, Pittsburgh PA, Columbus OH, Cincinnati OH, Minneapolis MN,
  Albuquerque NM, Española NM, Boise ID, Coeur d'Alene ID, Salt Lake City UT`);
const STATUSES = list(
  'draft, inventorying, inventoried, in_transit, delivered, closed',
);
const CODE_LETTERS = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];

/** Seeded choices, from Park and Miller's generator. */
export function createRandom(seed) {
  let state = (seed * 7919 + 1) % 2147483647;
  const below = limit => {
    state = (state * 48271) % 2147483647;
    return Math.floor((state / 2147483647) * limit);
  };
  const pick = items => items[below(items.length)];
  const digits = count =>
    Array.from({ length: count }, () => below(10)).join('');
  const chance = probability => below(1e6) < probability * 1e6;
  return { below, pick, digits, chance };
}

/** Made-up shipments with distinct numbers; the same seed gives the same ones. */
export function sampleShipments(count, seed = 1) {
  const { below, pick, digits } = createRandom(seed);
  const rareName = () => pick(OPENINGS) + pick(MIDDLES) + pick(ENDINGS);
  const code = () =>
    Array.from({ length: 4 }, () => pick(CODE_LETTERS)).join('');
  const numberStyles = [
    () => `${pick(['AB', 'NV', 'UV', 'MF'])}-${digits(6)}-${below(10)}`,
    () => `${pick(['AB', 'NV', 'UV', 'MF'])}-${digits(6)}-${below(10)}`,
    () => `SO${digits(7)}`,
    () => digits(8),
    () => `L-${code()}-${code()}`,
  ];
  const customer = () => {
    const [given, surname] = [
      pick(GIVEN_NAMES),
      below(4) ? rareName() : pick(SURNAMES),
    ];
    return below(8) ? `${given} ${surname}` : `${surname}, ${given}`;
  };
  const address = () => {
    const place = below(5)
      ? pick(CITIES)
      : `${pick(OPENINGS)}${pick(ENDINGS)} ${pick(CITIES).slice(-2)}`;
    const street = below(2) ? pick(STREETS) : pick(OPENINGS) + pick(ENDINGS);
    const line = `${1 + below(9999)} ${street} ${pick(STREET_TYPES)}`;
    return `${line}, ${place.slice(0, -3)}, ${place.slice(-2)} ${10000 + below(30000) * 3}`;
  };
  const numbers = new Set();
  while (numbers.size < count) {
    numbers.add(pick(numberStyles)());
  }
  return [...numbers].map((number, at) => ({
    id: `shipment-${at}`,
    orgId: 'org-1',
    number,
    source: number.startsWith('L-') ? 'local' : 'assigned',
    status: pick(STATUSES),
    customerName: customer(),
    originAddress: address(),
    destAddress: address(),
    moveDate: new Date(Date.UTC(2025, 0, 1 + below(900)))
      .toISOString()
      .slice(0, 10),
    notes: '',
    phone: below(3) ? `(${200 + below(700)}) 555-${digits(4)}` : '',
    reference: below(2) ? `BOL-${digits(7)}` : '',
    deleted: false,
  }));
}

const PLAIN = { ø: 'o', ł: 'l', ß: 'ss', đ: 'd' };
const unaccented = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłßđ]/g, letter => PLAIN[letter]);

export function misspell(word, { below, pick }) {
  if (word.length < 5) {
    return word;
  }
  const at = below(word.length - 1);
  const [before, after] = [word.slice(0, at), word.slice(at + 2)];
  const [first, second] = word.slice(at);
  const letter = pick([...'abcdefghijklmnopqrstuvwxyz']);
  const slips = [
    second + first,
    second,
    letter + second,
    first + letter + second,
  ];
  return before + pick(slips) + after;
}

function partsOf({ customerName, originAddress, destAddress, number }) {
  const [, given, surname] = customerName.includes(',')
    ? ['', ...customerName.split(', ').reverse()]
    : /^(Mary Ann|\S+) (.*)$/.exec(customerName);
  return {
    given: unaccented(given),
    surname: unaccented(surname),
    origin: unaccented(originAddress.split(', ')[1]),
    dest: unaccented(destAddress.split(', ')[1]),
    street: originAddress.split(' ').slice(0, 2).join(' '),
    bare: number.replace(/-/g, '').toLowerCase(),
    number,
  };
}

// Each kind says enough to single a shipment out, as someone looking for it would.
const QUERY_KINDS = {
  exact: parts => parts.number,
  unpunctuated: parts => parts.bare,
  partialNumber: parts => parts.bare.slice(-6),
  digitsAndName: parts => `${parts.bare.slice(-5, -1)} ${parts.surname}`,
  partial: parts =>
    `${parts.surname.slice(0, 6)} ${parts.given.slice(0, 3)} ${parts.origin.slice(0, 4)}`,
  unaccented: parts => `${parts.given} ${parts.surname} ${parts.dest}`,
  reordered: parts => `${parts.dest} ${parts.surname} ${parts.origin}`,
  misspelt: (parts, random) =>
    `${parts.given} ${misspell(parts.surname, random)} ${parts.origin}`,
  misspeltTwice: (parts, random) =>
    `${misspell(parts.surname, random)} ${misspell(parts.dest, random)} ${parts.given}`,
  street: parts => parts.street,
};

/** `[{ kind, query, wanted }]`, with the kinds in equal shares. */
export function sampleQueries(shipments, count, seed = 1) {
  const random = createRandom(seed + 1000);
  const kinds = Object.keys(QUERY_KINDS);
  return Array.from({ length: count }, (_, at) => {
    const kind = kinds[at % kinds.length];
    const wanted = random.pick(shipments);
    return { kind, wanted, query: QUERY_KINDS[kind](partsOf(wanted), random) };
  });
}
