export const itemDetailPhrases = {
  'field.caliber': ['Caliber', 'Calibre'],
  'field.odometer': ['Odometer', 'Odómetro'],
  'field.keyCount': ['Keys handed over', 'Llaves entregadas'],
  'field.proGear': ['Professional gear', 'Equipo profesional'],
  'field.proGearPounds': ['Weight in pounds', 'Peso en libras'],
  'field.disassembledBy': ['Taken apart by', 'Desarmado por'],

  caliber: ['Caliber {value}', 'Calibre {value}'],
  odometer: ['Odometer {value} miles', 'Odómetro: {value} millas'],
  keyCount: ['Keys handed over: {value}', 'Llaves entregadas: {value}'],
  proGearPounds: ['Weight {value} lb', 'Peso: {value} lb'],
  codeMeaning: ['{code}: {meaning}', '{code}: {meaning}'],
  'disassembledBy.carrier': [
    'Carrier disassembled',
    'Desarmado por el transportista',
  ],
  'disassembledBy.owner': ['Disassembled by owner', 'Desarmado por el dueño'],
  'proGear.member': [
    'Member’s professional gear',
    'Equipo profesional del militar',
  ],
  'proGear.spouse': [
    'Spouse’s professional gear',
    'Equipo profesional del cónyuge',
  ],
  proGearTotal: [
    '{meaning}: {count} items, {pounds} lb in all.',
    '{meaning}: {count} artículos, {pounds} lb en total.',
  ],
  proGearTotal_one: [
    '{meaning}: 1 item, {pounds} lb in all.',
    '{meaning}: 1 artículo, {pounds} lb en total.',
  ],
  unweighedCount: [
    '{count} of them have no weight given, and are not in the total.',
    '{count} de ellos no tienen peso indicado y no entran en el total.',
  ],
  unweighedCount_one: [
    '1 of them has no weight given, and is not in the total.',
    '1 de ellos no tiene peso indicado y no entra en el total.',
  ],
  deletedItemVoid: ['Item deleted: {reason}', 'Artículo eliminado: {reason}'],
};
