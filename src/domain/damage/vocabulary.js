import { conditions } from './codes.js';
import {
  spanishConditions,
  spanishGrammar,
  spanishParts,
  spanishPlaces,
} from './spanish.js';

// Lists are split at spaces; an underscore joins the words of a phrase.
const list = text => text.trim().split(/\s+/);

const conditionForms = {
  SC: `scratch scratched scratches scratching scratchy scrape scraped scrapes scraping scr scrach scrached
    scraches scratchs scrathed scrtch sratch sratched skratch clawed claw_mark claw_marks`,
  CH: 'chip chipped chips chipping chiped nick nicked nicks knick knicked knicks',
  G: 'gouge gouged gouges gouging gouche gauged guage guaged gash gashed gashes divot divots',
  R: 'rub rubbed rubs rubbing rubed scuff scuffed scuffs scuffing scuffmark scuffmarks abrasion abrasions abraded chafed',
  D: `dent dented dents denting ding dinged dings dint dints dimple dimpled dimples indent indented indents
    indentation indentations`,
  M: 'mar marred mars marring mared mark marked marks markings blemish blemished blemishes',
  L: 'loose loosened loosening lose wobbly wobble wobbles wobbling wiggly wiggles shaky rickety unglued',
  SO: 'soil soiled soiling dirty dirt dusty grimy grime filthy greasy muddy dingy smudge smudged smudges',
  ST: `stain stained stains staining staind spotted watermark watermarks water_mark water_marks water_marked
    water_ring water_rings water_spot water_spots ring_mark ring_marks`,
  T: 'torn tear tears tearing tore rip ripped rips ripping riped snag snagged snags slit tattered shredded',
  Z: 'crack cracked cracks cracking craked split splits splitting fracture fractured crazed crazing',
  BR: 'broken broke break breaks breakage brocken borken brkn brk busted snapped shattered smashed',
  W: 'worn wear wearing badly_worn worn_out threadbare frayed fraying',
  F: 'fade faded fades fading bleached sunbleached discolored discoloured discoloration discolouration yellowed',
  BE: 'bent bend bends bended bending kinked buckled',
  RU: 'rust rusted rusty rusting corroded corrosion corroding',
  P: 'peel peeled peels peeling pealing flaking flaked flaky lifting delaminated delaminating',
  CR: 'crush crushed crushing squashed squished smushed crumpled caved_in',
  BU: 'burn burned burnt burns scorch scorched scorches singed charred',
  MI: 'mildew mildewed mildewy mold moldy mould mouldy',
  MO: 'motheaten moth_eaten moth_hole moth_holes moth_damage moth_damaged',
  S: 'stretch stretched stretching',
  SH: 'short shortage',
  MCU: `mechanical_condition_unknown mechanical_condition_is_unknown unknown_mechanical_condition
    mechanical_unknown working_condition_unknown untested not_tested m_c_u`,
  CU: `contents_and_condition_unknown content_and_condition_unknown contents_condition_unknown
    contents_and_conditions_unknown contents_unknown contents_are_unknown unknown_contents condition_unknown`,
};

const locationForms = {
  top: 'top tops upper tabletop desktop countertop',
  bottom: 'bottom bottoms lower underside underneath base btm bot',
  left: 'left left_hand lefthand lt lf lft lh',
  right: 'right right_hand righthand rt rh rite write',
  front: 'front fronts frt frnt',
  rear: 'rear back backs backside backrest',
  side: 'side sides',
  corner: 'corner corners cnr',
  edge: 'edge edges edging rim',
  leg: 'leg legs foot feet',
  drawer: 'drawer drawers draw draws drwr',
  arm: 'arm arms armrest armrests arm_rest arm_rests',
  door: 'door doors',
  seat: 'seat seats',
  center: 'center centre middle mid ctr',
  inside: 'inside interior inner',
  shelf: 'shelf shelves shelfs shelving',
  veneer: 'veneer veneers vener laminate',
  hardware: 'hardware',
};

// These say more than a code does, so the word itself also goes in the note.
const uncodedFaults = `damage damaged missing gone hole holes warped warping sagging stuck sticks sticking
  chewed punctured puncture tarnished pitted swollen repaired glued leaking leaks jammed wear_and_tear
  coming_apart falling_apart flat_tire flat_tires`;
const hardware =
  'handle handles knob knobs hinge hinges pull pulls latch lock caster casters screw screws';
const uncodedParts = `glass mirror lid cushion cushions fabric upholstery frame screen shade cord wheel wheels
  headboard footboard rail rails panel trim zipper seam skirt mattress box_spring slat slats keys
  finial footrest headrest`;

const grammar = {
  and: 'and & + or nor as_well_as',
  comma: ', / comma',
  stop: '; ! ? period full_stop but however also plus then another except just only though although while on_top_of_that',
  not: `no not non never without none nothing neither isnt arent wasnt werent doesnt dont cant couldnt
    didnt hasnt havent denies free_of free_from zero`,
  link: `on at in to of along across near by around is are was were has have had with shows looks
    its it thats there theres got been : - – — ( ) . " ' #`,
  article: 'a an the some',
  other: `normal_wear normal_wear_and_tear check_for watch_for look_for apart_from other_than
    no_wait i_mean i_meant make_that strike_that used_to`,
};

// Names of materials, finishes and articles that hold a word for damage or a location.
const joined = (firsts, seconds) =>
  list(firsts).flatMap(first =>
    list(seconds).map(second => `${first}_${second}`),
  );
const productNames = [
  ...joined(
    'oak walnut cherry maple mahogany pine teak espresso ebony wood',
    'stain stained',
  ),
  ...joined('stain stained', 'finish color colour glass'),
  ...joined('crushed', 'velvet velour ice'),
  ...joined('burnt rust', 'orange red brown sienna umber'),
  ...joined('bent', 'wood plywood'),
  ...joined('loose', 'leaf cushion cushions pillows parts pieces items'),
  ...joined('split', 'king queen level'),
  ...joined('scratch scratching', 'post pad'),
  ...joined('hand oil', 'rubbed scraped'),
  ...list(
    'chip_board chip_and_dip dirt_bike dirt_devil rip_saw rubbed_bronze peel_and_stick cracked_ice',
  ),
  ...joined('side corner arm center', 'table chair cabinet desk hutch'),
  ...joined('front top', 'load loader loading'),
  ...joined('high wing ladder', 'back'),
  ...joined('love car', 'seat'),
  ...joined('foot door', 'stool locker board mat'),
  ...list(
    'roll_top chest_of_drawers entertainment_center break_room tear_drop',
  ),
].join(' ');

const numberWords =
  list(`one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`);

const pairWithMeaning = (text, meaning) =>
  list(text).map(form => [form, meaning]);
const allMeanings = (table, toMeaning) =>
  Object.entries(table).flatMap(([key, text]) =>
    pairWithMeaning(text, toMeaning(key)),
  );

// Slips of the thumb: a letter dropped, doubled or swapped. A changed letter is left alone,
// since it often makes another word ("rubber", "burner", "stairs").
const realWords = ['peeing', 'soled'];
const listSlips = word =>
  [...word.slice(1)]
    .flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at + 1), word.slice(at + 2)];
      return [
        before + after,
        before + letter + letter + after,
        before + after.slice(0, 1) + letter + after.slice(1),
      ];
    })
    .filter(slip => !realWords.includes(slip));
const withSlips = table =>
  Object.fromEntries(
    Object.entries(table).map(([key, text]) => [
      key,
      list(text)
        .slice(0, 3)
        .filter(word => word.length > 5)
        .flatMap(word =>
          listSlips(word.replace('*', '')).map(slip =>
            word.endsWith('*') ? `${slip}*` : slip,
          ),
        )
        .concat(text)
        .join(' '),
    ]),
  );

/** What each word or phrase can mean, before its neighbours are considered. */
export const meanings = new Map([
  ...allMeanings(withSlips(conditionForms), value => ({
    kind: 'condition',
    value,
  })),
  ...allMeanings(withSlips(locationForms), value => ({
    kind: 'location',
    value,
  })),
  ...allMeanings(grammar, kind => ({ kind })),
  ...pairWithMeaning(productNames, { kind: 'other' }),
  ...pairWithMeaning(uncodedFaults, { kind: 'condition', noted: true }),
  ...pairWithMeaning(uncodedParts, { kind: 'location', noted: true }),
  ...pairWithMeaning(hardware, {
    kind: 'location',
    value: 'hardware',
    noted: true,
  }),
  ...conditions.map(({ code }) => [
    code.toLowerCase(),
    { kind: 'letters', value: code },
  ]),
  // Dictation spaces the letters. "S T" is left out, as it is also two codes.
  ...conditions
    .filter(({ code }) => code.length === 2 && code !== 'ST')
    .map(({ code }) => [
      [...code.toLowerCase()].join('_'),
      { kind: 'letters', value: code },
    ]),
  ...numberWords.map((word, index) => [
    word,
    { kind: 'number', value: index + 1 },
  ]),
]);

const inflect = form =>
  form.includes('*')
    ? ['o', 'a', 'os', 'as'].map(ending => form.replace('*', ending))
    : [form];

const translationsIn = (table, more) =>
  Object.entries(table).flatMap(([text, forms]) =>
    list(forms)
      .flatMap(inflect)
      .map(form => [form, { text, ...more }]),
  );

/** The English word that each Spanish word or phrase is read as. */
export const translations = new Map([
  ...translationsIn(withSlips(spanishConditions)),
  ...translationsIn(spanishParts, { comesFirst: true }),
  ...translationsIn(spanishPlaces),
  ...translationsIn(spanishGrammar),
]);

export const longestPhrase = 4;

export const units = new Set(
  list(`inch inches " ” ' ’ cm mm ft foot feet centimeter centimeters centimetre centimetres
    millimeter millimeters % percent places spots times years`),
);

export const opposites = new Map(
  [
    ['left', 'right'],
    ['top', 'bottom'],
    ['front', 'rear'],
  ].flatMap(([one, other]) => [
    [one, other],
    [other, one],
  ]),
);
