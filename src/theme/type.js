import { colors } from './colors';

// Weight comes from the family: Android cannot pick a bundled face by fontWeight.
export const fonts = { regular: 'NotoSans-Regular', bold: 'NotoSans-Bold' };

const style = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  display: style(fonts.bold, 24, 32),
  title: style(fonts.bold, 17, 24),
  strong: style(fonts.bold, 15, 21),
  body: style(fonts.regular, 15, 21),
  label: style(fonts.regular, 13, 18, colors.muted),
  labelStrong: style(fonts.bold, 13, 18),
};
