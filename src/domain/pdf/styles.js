// Measures are in points, on US Letter. Greys run from 0, black, to 1, white.

export const PAGE = { width: 612, height: 792 };
export const MARGIN = 36;
export const RIGHT = PAGE.width - MARGIN;
export const WIDTH = RIGHT - MARGIN;

export const greys = { ink: 0, quiet: 0.3, rule: 0.65, shade: 0.92, paper: 1 };

const style = (font, size, leading, grey = greys.ink) => ({
  font,
  size,
  leading,
  grey,
});

export const styles = {
  title: style('bold', 20, 24),
  carrier: style('bold', 12, 15),
  total: style('bold', 14, 19),
  heading: style('bold', 10.5, 14),
  value: style('bold', 9.5, 12),
  prose: style('regular', 8.5, 12),
  body: style('regular', 8, 10),
  strong: style('bold', 8, 10),
  quiet: style('regular', 7.5, 10, greys.quiet),
  label: style('bold', 6.5, 9, greys.quiet),
  column: style('bold', 7, 9),
  small: style('regular', 6.5, 8),
  smallStrong: style('bold', 6.5, 8),
  reversed: style('bold', 8, 10, greys.paper),
  smallReversed: style('bold', 6.5, 8, greys.paper),
};
