import assert from 'node:assert/strict';

// A 320-piece house. Furniture is given by catalogue id with its count, and
// rare pieces by the words that a packer would type.
const room = (name, cartons, furniture, rare) => ({
  name,
  cartons,
  furniture: furniture.split(/\s+/).flatMap(line => {
    const [id, count = 1] = line.split('*');
    return Array(Number(count)).fill(id);
  }),
  rare: rare.split(', '),
});

// `cartons` is how many are new. Each is followed by a repeat.
export const rooms = [
  room(
    'Living room',
    7,
    `sofa-3-cushion table-end*2 table-coffee chair-arm*2 lamp-table*2 lamp-floor
      tv-40-to-59-in stand-tv rug-large bookcase*2 sofa-loveseat picture-framed*2`,
    'harp, grandfather clock, aquarium, globe',
  ),
  room(
    'Family room',
    6,
    `sofa-sectional chair-recliner*2 table-end*2 table-coffee tv-40-to-59-in
      stand-tv lamp-floor lamp-table*2 bookcase ottoman`,
    'foosball, jukebox, cello, telescope',
  ),
  room(
    'Dining room',
    6,
    'table-dining chair-dining*6 chair-dining-arm*2 cabinet-china buffet rug-large',
    'tea cart, pedestal, room divider',
  ),
  room(
    'Kitchen',
    12,
    'table-kitchen chair-kitchen*4 stool-bar*3 refrigerator microwave trash-can-kitchen',
    'water cooler, ice maker, butcher block',
  ),
  room(
    'Primary bedroom',
    7,
    `bed-king nightstand*2 dresser-double chest-of-drawers lamp-table*2
      mirror-dresser tv-40-to-59-in armoire bench-bedroom chair-arm`,
    'valet stand, chaise, humidifier',
  ),
  room(
    'Bedroom',
    5,
    'bed-queen nightstand*2 dresser-double chest-of-drawers desk chair-office lamp-table*2 bookcase',
    'guitar, quilt rack, dog crate',
  ),
  room(
    'Bedroom 2',
    5,
    'bed-twin*2 nightstand*2 dresser-double desk chair-office lamp-table bookcase toy-chest',
    'terrarium, drum set, skateboard',
  ),
  room(
    'Office',
    7,
    'desk chair-office bookcase*3 file-cabinet-2-drawer*2 monitor*2 printer lamp-desk',
    'typewriter, drafting table, projector',
  ),
  room(
    'Laundry',
    2,
    'washer dryer ironing-board basket-laundry*2 vacuum-cleaner',
    'sewing machine, clothes steamer',
  ),
  room(
    'Garage',
    6,
    'tote-plastic*5 bicycle*2 shelving-metal*2 ladder-step mower-push toolbox workbench',
    'kayak, generator, snow blower, surfboard, lathe',
  ),
  room(
    'Basement',
    6,
    'tote-plastic*4 shelving-metal*2 table-folding chair-folding*4 treadmill',
    'air hockey, dart board, pinball, punching bag',
  ),
  room(
    'Patio',
    1,
    'chair-patio*6 table-patio grill-gas umbrella-patio planter-large*2 lounger-patio*2',
    'hammock, sundial, chiminea',
  ),
];

const spots = [
  ['Scratched', 'Top', 'Left', 'Front'],
  ['Chipped', 'Right', 'Rear', 'Leg'],
  ['Gouged', 'Bottom', 'Left', 'Corner'],
  ['Rubbed', 'Top', 'Right', 'Edge'],
  ['Dented', 'Bottom', 'Right', 'Side'],
];

export const CARTON_SIZES = ['3.0', '1.5', '3.0', '4.5', '1.5', 'Dish pack'];

// Gives each loose piece in turn its `{ spot, photo }`, if it has damage. Five
// in nine do, and two in five damages have a photo.
export const createDamages = () => {
  let loosePieces = 0;
  let damages = 0;
  return () => {
    loosePieces += 1;
    if (loosePieces % 9 >= 5) {
      return null;
    }
    damages += 1;
    return { spot: spots[damages % 5], photo: damages % 5 < 2 };
  };
};

// Waits for the whole house to reach the server, and gives its records.
export const checkHouse = async ({ page, carrier }) => {
  let records = await carrier.records();
  while (records.items.length < 320) {
    await page.waitForTimeout(250);
    records = await carrier.records();
  }
  assert.equal(new Set(records.items.map(item => item.tagLabel)).size, 320);
  assert.equal(new Set(records.items.map(item => item.room)).size, 12);
  assert.equal(records.items.filter(item => item.contents).length, 140);
  assert.deepEqual(
    records.damages.map(damage => damage.locationCodes.length),
    Array(100).fill(3),
  );
  assert.equal(records.photos.length, 40);
  return records;
};
