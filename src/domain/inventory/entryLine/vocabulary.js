import spanishRooms from '../../catalog/data/spanish/rooms.js';
import { wordSet } from '../../words.js';

// The grammar of a spoken line, in English and Spanish. Patterns are matched
// against the line's folded words with one space between them.

const either = text =>
  `(?:${text
    .trim()
    .split('\n')
    .map(row => row.trim())
    .join('|')})`;

const OWNER = '(?:the )?(?:owner|customer|shipper|client|member|homeowner)s?';
const CARRIER = '(?:the )?(?:carrier|mover|crew|packer|company|agent|us|we)s?';
const DUENO =
  '(?:el |la |los )?(?:duen[oa]|client[ea]|propietari[oa]|senora?)s?';
const EQUIPO =
  '(?:el |la |los )?(?:nosotros|transportista|compania|empresa|cuadrilla|equipo|mudanza|mudancero)s?';
const THEM =
  '(?: (?:it|them|these|those|this))?(?: (?:him|her|them|our)sel(?:f|ves))?';
const ALL = '(?:(?:all|both|tod[oa]s) )?';

const packedBy = (english, spanish) => `
  (?:pre ?|already )?(?:packed|boxed|pack) by ${english}
  (?:that |which )?${english} (?:packed|pack|pact|boxed)${THEM}
  (?:empacad|embalad|empaquetad|hech|llenad)[oa]s? por ${spanish}
  (?:que )?(?:l[oa]s? )?(?:empac|embal)(?:o|aron) ${spanish}
  ${spanish} (?:l[oa]s? )?(?:empac|embal)(?:o|aron)`;

const takenApartBy = (english, spanish) => `
  (?:disassembled|dismantled|taken apart|broken down) by ${english}
  ${english} (?:disassembled|dismantled|(?:took|broke)${THEM} (?:apart|down))${THEM}
  (?:desarmad|desmontad)[oa]s? por ${spanish}
  (?:l[oa]s? )?desarmo ${spanish}`;

const WEIGHT =
  '(?: ,)?(?: (?:about|weighs|weighing))?(?: (\\d{1,4}) (?:lbs?|pounds?|libras))?';
const proGear = whose => `(?:${whose}) (?:gear|equipment)|${whose}`;

/** Phrases that set a field, wherever they stand. */
export const facts = [
  [
    ALL + either(`pbo|p b o|self packed${packedBy(OWNER, DUENO)}`),
    () => ({ packedBy: 'owner' }),
  ],
  [
    ALL +
      either(
        `cp|c p|(?:l[oa]s? )?empacamos(?: nosotros)?${packedBy(CARRIER, EQUIPO)}`,
      ),
    () => ({ packedBy: 'carrier' }),
  ],
  [
    either(`dbo|d b o${takenApartBy(OWNER, DUENO)}`),
    () => ({ disassembledBy: 'owner' }),
  ],
  [
    either(
      `(?<=, )cd(?= [,.;]|$)|(?:l[oa]s? )?desarmamos${takenApartBy(CARRIER, EQUIPO)}`,
    ),
    () => ({ disassembledBy: 'carrier' }),
  ],
  ['high value(?: items?)?|(?:de )?alto valor', () => ({ highValue: true })],
  ...[
    ['spouse', 'spouses? pro|s pro'],
    ['member', 'members? pro|m pro|(?<=, )pro(?= gear)'],
  ].map(([owner, whose]) => [
    `(?:${proGear(whose)})${WEIGHT}`,
    pounds => ({
      proGear: owner,
      ...(pounds && { proGearPounds: Number(pounds) }),
    }),
  ]),
];

export const SERIAL =
  '(?:with )?(?:serial(?: number| no| num)?|sn|(?:numero de )?serie)(?: is| es| :)?(?= \\S*\\d| \\S+ \\d)';

const ROOM_PLACE =
  '(?:master|primary|main|guest|spare|kids|boys|girls|babys|childs|upstairs|downstairs|front|back|first|second|third|fourth|2 nd|3 rd|home|formal|walk in|hall|linen|coat|half|basement)';
const ROOM_USE =
  '(?:living|dining|family|laundry|utility|sitting|rec|game|bonus|media|sun|mud|craft|sewing|play|storage|tv|music|exercise|workout|great|front|powder|guest|spare|breakfast|bed|bath|kids|boys|girls|babys|sons|daughters|childrens|theater)';

export const ENGLISH_ROOM = `(?:${ROOM_PLACE} ){0,2}${either(`
  ${ROOM_USE} (?:room|rm)
  (?:bed|bath|living|dining|play|sun|mud)room|bdrm|mbr
  (?:master|guest|hall|half) bath|master(?: suite)?|man cave|storage unit
  kitchen|den|office|study|garage|basement|attic|patio|porch|deck|balcony|shed|closet
  hallway|hall|foyer|entryway|entry|nursery|laundry|pantry|backyard|yard|workshop|gym
  loft|cellar|library|lounge|carport|barn|upstairs|downstairs`)}`;

export const SPANISH_ROOM = `(?:${spanishRooms.map(([, pattern]) => pattern).join('|')})`;

export const ROOM_LEAD =
  '(?:(?:moving|going|now)(?: on)? (?:to|into|in)(?: the)?|(?:in|from|for|into|inside|on|out of)(?: the)?|(?:en|de|para)(?: el| la)|en|del)';

// What people say around the things that they list.
export const PATTER = either(`
  u[mh]+|er|okay|ok|alright|all right|please|este|bueno|ahora|por favor
  (?:we|i|weve|ive)(?: also)? (?:have got|have|got|see)|there (?:is|are)|theres|heres|here (?:is|are)
  (?:next|next up|next item|next one|this|that|last|these|those)(?: is| are| we have)|next item|next
  add|list|tag|tenemos|tengo|hay|agrega|agregar|sigue`);

// Names with an "and" that joins no two items.
export const JOINED_NAME = either(`
  pots (?:and|n) pans|chair and a half|pack (?:and|n) play|nuts and bolts|rod and reel
  keyboard and mouse|brooms and mops|discs and tapes|sit and stand|wet and dry|cap and gown
  (?:stacked|stackable|stacking|combo|combination) washer (?:and )?dryer
  washer (?:and )?dryer(?: ,)? (?:stacked|combo|stackable|stack)
  black and decker|crate and barrel|room and board|smith and wesson|bang and olufsen|briggs and stratton
  arts and crafts|salt and pepper|chip and dip|ball and claw|odds and ends|wear and tear|his and hers
  contents? and conditions? unknown|contenido y (?:condicion|estado) desconocid[oa]s?
  ollas y sartenes|sube y baja|teclado y raton|arco y flechas`);

export const separators = new Map(
  Object.entries({
    stop: '. ; ! ? \n period punto',
    comma: ', - – — / ( ) comma coma but pero',
    colon: ': colon',
    and: 'and & + plus then also y e luego tambien ademas',
    with: 'with w con',
  }).flatMap(([kind, words]) => words.split(' ').map(word => [word, kind])),
);

export const articles = wordSet('a an another un una otro otra');
export const definiteArticles = wordSet('the el la los las its their su sus');

// After one of these, a thing is mentioned and not listed.
export const prepositions =
  wordSet(`of on at in to by from for near under behind
  around like matches fits than about x missing no without inside de del en al por para sin
  falta faltan sobre bajo`);

// After one of these a number is a size: "4 poster", "55 inch".
export const measures =
  wordSet(`drawer door seat seater cushion shelf tier piece
  pc poster post speed wheeler wheel burner string stage slice light panel person
  man leg arm cube ton quart qt gallon gal gauge ga caliber calibre cal mm cc hp
  watt volt amp key step bottle day way section sided legged leaf year point`);
export const units =
  wordSet(`inch inches in " ” ' ’ ft foot feet cu cubic cuft cf lb
  lbs pound pounds x by k d s th st nd rd pulgadas pies libras galones`);

// A count that dictation wrote as another word.
export const soundAlikeCounts = new Map(
  Object.entries({ to: 2, too: 2, for: 4, fore: 4, ate: 8, won: 1 }),
);

export const cartonTerms = wordSet('carton box dishpack');
export const containerTerms =
  wordSet(`carton box dishpack pack barrel tote bin tub bag
  crate basket suitcase trunk container footlocker rubbermaid wardrobe hamper`);
export const sizeTerms = wordSet('small medium large extra jumbo tall mini');
export const contentsLeads =
  wordSet(`of containing contains contents holding labeled
  labelled marked full filled de llena llenas lleno llenos marcada marcadas`);

// Catalogue things that are more often a part of the item just named. One that
// is listed with its owners is a part of those alone.
const BED = /bed|crib|futon/;
export const partTerms = new Map([
  ...Array.from(
    wordSet(`frame shade lampshade cushion pillow door shelf drawer screen wheel
      tire rim top lid leaf base stand seat spring maker dispenser tray globe grate
      hose motor engine rack light bulb display cord pedal chain pad mat net canopy
      tank burner trim wood board bar blade rest turntable fender bumper bowl plate
      rail slat post leg glass bag mount attachment curtain cable drum`),
    term => [term, /./],
  ),
  [
    'mirror',
    /dresser|vanity|armoire|wardrobe|cabinet|hutch|chest|buffet|hall tree|motorcycle|moped|headboard/i,
  ],
  ['headboard', BED],
  ['footboard', BED],
  ['mattress', BED],
  ['hutch', /desk|buffet|dresser|cabinet/],
  ['keyboard', /laptop|piano|organ|desk/],
  ['chaise', /sofa|sectional/],
  ['basket', /bicycle|freezer|walker|stroller/],
  ['ladder', /bunk|loft|trampoline/],
]);

// Before a thing these say what kind it is, and report no damage.
export const describingFaults = wordSet(`short loose split stretched spotted
  bleached lifting marked rubbed tallado tallada`);

export const woods =
  wordSet(`oak pine walnut cherry maple mahogany teak birch wood
  wooden dark glass concrete cedar`);

// Reports of a fault that has no code.
export const complaints =
  wordSet(`smell smells smelly odor work works working leak
  leaks flat dead wont doesnt noisy squeaks squeaky funciona sirve prende huele`);

export const REASSURANCE =
  '(?<!(?:not|no|never|doesnt|isnt) )(?:works|working|funciona|sirve|prende) (?:fine|well|ok|okay|good|great|bien)';

export const subsetWords = wordSet(
  'of them which those these the other otro otra is are has have de ellos ellas esta estan tiene tienen',
);
export const everyWords = wordSet('both all each ambos ambas todos todas cada');
