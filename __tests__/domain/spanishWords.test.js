import appliances from '../../src/domain/catalog/data/spanish/appliances.js';
import furniture from '../../src/domain/catalog/data/spanish/furniture.js';
import outdoors from '../../src/domain/catalog/data/spanish/outdoors.js';
import { searchCatalog, usualInRoom } from '../../src/domain/catalog/index.js';
import { parseDamage } from '../../src/domain/damage/index.js';
import { parseEntry } from '../../src/domain/inventory/spoken.js';
import { describeDamages, readTable } from '../support/lines/describe.js';

const rows = [furniture, appliances, outdoors]
  .flatMap(table => table.trim().split('\n'))
  .map(row => row.split(' | '));

test.each(
  readTable(`
  silla => Chair, straight
  lavadora => Washer
  lavad => Washer
  lavadroa => Washer
  mesa de no => Nightstand
  mesita => Table, end
  SILLONES => Chair, arm
  siyon => Chair, arm
  refrijerador => Refrigerator
  nevera => Refrigerator
  zafacón => Trash can, kitchen
  colchón queen => Mattress, queen
  sillas del comedor => Chair, dining
  silla de office => Chair, office
  lamp de mesa => Lamp, table
  estante de metal => Shelving, metal
  tele de 65 pulgadas => TV, 60 to 74 in
  maquina de cortar el zacate => Mower, push
  archivero de cuatro cajones => File cabinet, 4 drawer
  cómoda con espejo => Dresser, with mirror
  santa cruz bike => Bicycle
  fire place screen => Screen, fireplace
  dish barr => Carton, dish pack
`),
)('"%s" puts "%s" first', (query, name) => {
  expect(searchCatalog(query)[0].name).toBe(name);
});

test('the English of every row names an entry, or a kind of entry', () => {
  expect(
    rows
      .map(([english]) => english)
      .filter(english => !parseEntry(english)[0]?.catalogItemId),
  ).toEqual(['cart', 'ramps']);
});

test('every Spanish phrase finds what its English does, in the first five', () => {
  const lost = rows.flatMap(([english, phrases]) => {
    const [entry] = searchCatalog(`${english} `);
    return phrases
      .split(', ')
      .filter(
        phrase => !searchCatalog(`un ${phrase} `).slice(0, 5).includes(entry),
      );
  });
  expect(lost).toEqual([]);
});

test('every Spanish phrase is one undamaged item from the catalog in a line', () => {
  const misread = rows
    .filter(([english]) => !/^(cart|ramps)$/.test(english))
    .flatMap(([, phrases]) => phrases.split(', '))
    .filter(phrase => {
      const [item, ...others] = parseEntry(`un ${phrase}`);
      return (
        !item?.catalogItemId ||
        item.count !== 1 ||
        item.damages.length + others.length > 0
      );
    });
  expect(misread).toEqual([]);
});

test('a room named in Spanish has its own tiles', () => {
  expect(usualInRoom('Recámara 2')).toEqual(usualInRoom('Bedroom'));
  expect(usualInRoom('cuarto de lavado')).toEqual(usualInRoom('Laundry'));
});

test.each(
  readTable(`
  rayado arriba y pata trasera izquierda rota => SC top; BR rear left leg
  rayon => SC
  rayon fabric torn => T [rayon fabric]
  patas izquierda y derecha flojas => L left leg; L right leg
  golpe en la esquina superior derecha => D top right corner
  manchado el asiento, roto el respaldo => ST seat; BR rear
  tela rota en el brazo derecho => T right arm [tela]
  cajón de arriba flojo => L top drawer
  scratch en la puerta izquierda => SC left door
  rayón de 2 pulgadas en el lado derecho => SC right side [2 pulgadas]
  pata delantera rota cajón rayado => BR front leg; SC drawer
  sin rayones =>
  no tiene daños =>
  sin golpes ni rayones pero la pata está floja => L leg [sin golpes ni rayones]
  puede estar rajado => [puede estar rajado]
  desgaste leve => [desgaste leve]
`),
)('damage: %s', (line, expected) => {
  expect(describeDamages(parseDamage(line))).toBe(expected);
});
