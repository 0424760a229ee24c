import {
  defaultFields,
  parseChangedFields,
} from '../../src/domain/records/types.js';

// A new record takes its defaults unchecked.
test.each(Object.keys(defaultFields))('the defaults of %s are valid', type => {
  const defaults = defaultFields[type];
  expect(parseChangedFields(type, defaults)).toEqual(defaults);
});
