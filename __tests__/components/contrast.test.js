import { colors, rollColors, statusLooks, tones } from '../../src/theme';

const luminance = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const part = parseInt(pair, 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...pair) => {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
};

const pairs = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));

test('the measure gives 21 for black on white', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ...pairs(
    ['text', 'muted', 'navy', 'danger', 'warning', 'success'],
    ['page', 'card', 'field'],
  ),
  ...pairs(['onDark'], ['navy', 'slate', 'danger', 'camera']),
])('%s text on %s meets WCAG AA', (ink, ground) => {
  expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.entries({ ...tones, ...rollColors }))(
  'the ink of %s meets WCAG AA',
  (name, { ink, fill }) => {
    expect(contrast(ink, fill)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(['page', 'card'])('a field’s outline shows on the %s', ground => {
  expect(contrast(colors.inputBorder, colors[ground])).toBeGreaterThan(3);
});

test('every status has a tone', () => {
  for (const { tone } of Object.values(statusLooks)) {
    expect(tones).toHaveProperty(tone);
  }
});
