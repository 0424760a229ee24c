import { createScanGate } from '../../src/utils/scanGate';

const at = now => ({ ready: true, now });

test('two codes held in view act once each', () => {
  const gate = createScanGate();
  const acted = [];
  for (let now = 0; now < 10000; now += 100) {
    acted.push(...['B1', 'B2'].filter(code => gate.admit(code, at(now))));
  }
  expect(acted).toEqual(['B1', 'B2']);
});

test('a code acts again after leaving the view', () => {
  const gate = createScanGate();
  gate.admit('B1', at(0));
  expect(gate.admit('B1', at(2000))).toBe(true);
});

test('a code first seen while busy acts afterwards', () => {
  const gate = createScanGate();
  expect(gate.admit('B1', { ready: false, now: 0 })).toBe(false);
  expect(gate.admit('B1', at(100))).toBe(true);
});

test('coming back to the camera does not repeat the held code', () => {
  const gate = createScanGate();
  gate.admit('B1', at(0));
  gate.resume(60000);
  expect(gate.admit('B1', at(60500))).toBe(false);
});
