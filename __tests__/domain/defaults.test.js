import {
  defaultFields,
  parseChangedFields,
} from '../../src/domain/records/types.js';

// A change leaves these out, and may wait on a phone across an upgrade.
test('the defaults of an item are those of 0.2.0', () => {
  expect(defaultFields.items).toMatchObject({
    formerTags: [],
    catalogItemId: null,
    quantity: 1,
    cubicFeet: 0,
    packedBy: 'carrier',
    carton: false,
    contents: '',
    highValue: false,
    makeModel: '',
    serial: '',
    barcode: null,
    setId: null,
    partNo: null,
    partCount: null,
    notes: '',
    deleted: false,
  });
});

// A new record takes its defaults unchecked.
test.each(Object.keys(defaultFields))('the defaults of %s are valid', type => {
  const defaults = defaultFields[type];
  expect(parseChangedFields(type, defaults)).toEqual(defaults);
});
