import { correctionStillHolds } from '../../src/domain/orders/correctedCity.js';

test.each([
  ['12 Oak St, Denver, CO', '12 Oak St, Denver, CO 80226', 'Lakewood', true],
  ['12 Oak St, Denver, CO', '12 Oak St, Denver, CO 802', 'Lakewood', true],
  [
    '12 Oak St, Denver',
    '12 oak st, denver, Colorado 80226-1234',
    'Lakewood',
    true,
  ],
  ['12 Oak St, Denver 80226', '12 Oak St, Denver 80227', 'Lakewood', true],
  ['12 Oak St', '12 Oak St 80226', 'Lakewood', true],
  ['Miller ranch', 'Miller ranch, 80226', 'Lakewood', true],
  [
    '12 Broadway Dripping Springs TX',
    '14 Broadway Dripping Springs TX',
    'Dripping Springs',
    true,
  ],
  ['12 Oak St, Denver, CO', '12 Oak St, Boise, ID', 'Lakewood', false],
  ['12 Oak St, Denver, CO', '900 Pine Ave, Denver, CO', 'Lakewood', false],
  ['12 Oak St', '12 Oak St, Golden, CO', 'Lakewood', false],
  ['12 Oak St, Denver, CO', '5 Lakewood Dr, Boise, ID', 'Lakewood', false],
  ['12 Oak St, Denver, CO', '', 'Lakewood', false],
])('from %j to %j, keeping %s is %s', (before, after, city, holds) => {
  expect(correctionStillHolds(city, before, after)).toBe(holds);
});
