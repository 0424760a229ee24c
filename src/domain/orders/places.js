import { wordSet } from '../words.js';

const phrases = list => list.split(',').map(name => name.trim());

/** State and province names by their postal codes. */
export const REGION_NAMES = new Map(
  phrases(`al alabama, ak alaska, az arizona, ar arkansas, ca california,
  co colorado, ct connecticut, de delaware, dc district of columbia, fl florida,
  ga georgia, hi hawaii, id idaho, il illinois, in indiana, ia iowa, ks kansas,
  ky kentucky, la louisiana, me maine, md maryland, ma massachusetts,
  mi michigan, mn minnesota, ms mississippi, mo missouri, mt montana,
  ne nebraska, nv nevada, nh new hampshire, nj new jersey, nm new mexico,
  ny new york, nc north carolina, nd north dakota, oh ohio, ok oklahoma,
  or oregon, pa pennsylvania, ri rhode island, sc south carolina,
  sd south dakota, tn tennessee, tx texas, ut utah, vt vermont, va virginia,
  wa washington, wv west virginia, wi wisconsin, wy wyoming, pr puerto rico,
  gu guam, ab alberta, bc british columbia, mb manitoba, nb new brunswick,
  nl newfoundland and labrador, ns nova scotia, nt northwest territories,
  nu nunavut, on ontario, pe prince edward island, qc quebec, sk saskatchewan,
  yt yukon`).map(entry => [entry.slice(0, 2), entry.slice(3)]),
);

export const REGIONS = new Set([
  ...REGION_NAMES.keys(),
  ...REGION_NAMES.values(),
  ...phrases(`newfoundland, ala, ariz, ark, calif, colo, conn, fla, ill, ind, kan,
  mass, mich, minn, miss, mont, neb, nev, okla, ore, penn, tenn, tex, wash, wis,
  wyo, ont, ae, ap, aa, jalisco, nuevo leon, tamaulipas, sonora, coahuila,
  sinaloa, baja california, quintana roo, yucatan, nsw, vic, qld`),
]);

export const REGIONS_THAT_ARE_CITIES = new Set(
  phrases('new york, washington, quebec'),
);

export const COUNTRIES = new Set(
  phrases(`us, usa, united states, united states of america, canada, uk,
  united kingdom, england, scotland, ireland, germany, france, spain, italy,
  netherlands, switzerland, japan, australia`),
);

/** Many of these name a town or end a state's name too, as Mexico does. */
export const OTHER_COUNTRIES = new Set(
  phrases(`mexico, brazil, brasil, argentina, chile, peru, colombia, ecuador,
  panama, costa rica, guatemala, honduras, el salvador, jamaica, bahamas,
  dominican republic, portugal, belgium, austria, poland, denmark, norway,
  sweden, finland, greece, turkey, wales, israel, egypt, south africa, nigeria,
  kenya, india, china, taiwan, korea, south korea, vietnam, thailand,
  philippines, new zealand, uae, united arab emirates, saudi arabia, qatar`),
);

/** Words that end a street's name, by their postal abbreviations. */
export const STREET_TYPES = new Map(
  phrases(`st street, ave avenue, av avenue, rd road, dr drive, ln lane,
  blvd boulevard, ct court, pl place, cir circle, ter terrace, pkwy parkway,
  hwy highway, fwy freeway, expy expressway, tpke turnpike, trl trail,
  cres crescent, wy way, sq square, plz plaza, cv cove, xing crossing`).map(
    entry => entry.split(' '),
  ),
);

export const STREET_WORDS = new Set([...STREET_TYPES].flat());

/** These end a street's name only where no usual street type follows. */
export const RARE_STREET_TYPES = wordSet(`broadway loop pike row alley path
  walk run pass trace bend close real mall`);

export const NUMBERED_ROADS = wordSet('highway hwy route rte rt fm cr sr rr');

export const UNITS = wordSet(`apt apartment unit suite ste floor fl flr bldg
  building room rm lot space spc trlr box pmb number no`);

export const NUMBER_WORDS =
  wordSet(`one two three four five six seven eight nine
  ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen
  twenty thirty forty fifty sixty seventy eighty ninety hundred`);

export const DIRECTIONS = wordSet(`n s e w ne nw se sw northeast northwest
  southeast southwest`);

/** A compass word may belong to the street or to the city: "West Hartford". */
export const COMPASS_WORDS = wordSet('north south east west');

/** Settles where a city starts when nothing in the address marks it. */
export const KNOWN_CITIES = new Set(
  phrases(`new york, new york city, los angeles, san antonio, san diego,
  san jose, san francisco, fort worth, el paso, las vegas, oklahoma city,
  kansas city, colorado springs, virginia beach, long beach, new orleans,
  santa ana, santa fe, santa monica, corpus christi, st louis, saint louis,
  st paul, saint paul, st petersburg, st george, jersey city, fort wayne,
  baton rouge, des moines, salt lake city, little rock, grand rapids,
  sioux falls, overland park, fort lauderdale, fort collins, ann arbor,
  palo alto, round rock, port st lucie, federal way, west palm beach,
  north las vegas, south san francisco, east st louis, west des moines,
  north little rock, south salt lake, north miami, north vancouver,
  west vancouver, south portland, east chicago, west chicago, north chicago,
  west sacramento, chicago, houston, phoenix, philadelphia, dallas, austin,
  jacksonville, columbus, charlotte, indianapolis, seattle, denver, washington,
  nashville, boston, portland, detroit, memphis, louisville, baltimore,
  milwaukee, albuquerque, tucson, fresno, sacramento, atlanta, omaha, raleigh,
  miami, minneapolis, tulsa, tampa, orlando, pittsburgh, cincinnati, brooklyn,
  boise, provo, toronto, montreal, calgary, ottawa, edmonton, winnipeg,
  vancouver, hamilton, saskatoon`),
);
