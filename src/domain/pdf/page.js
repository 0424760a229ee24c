import { greys } from './styles.js';

const point = number => Math.round(number * 100) / 100;

// What one page holds before it is painted. Shapes are PDF operators, with y
// running down the page.
export const createPage = () => {
  const page = { runs: [], shapes: '', hairlines: '', photos: [], inks: [] };

  // `top` is the top of the line of text.
  page.text = (text, x, top, style) =>
    page.runs.push({
      text,
      x,
      y: top + style.leading / 2 + style.size * 0.36,
      style,
    });

  page.fill = (x, y, width, height, grey) => {
    page.shapes += `${grey} g ${[x, y, width, height].map(point).join(' ')} re f\n`;
  };

  page.hairline = (x1, y1, x2, y2) => {
    page.hairlines += `${x1} ${y1} m ${x2} ${y2} l\n`;
  };

  page.outline = (x, y, width, height) => {
    page.hairlines += `${x} ${y} ${width} ${height} re\n`;
  };

  page.tick = (x, y) => {
    page.shapes += `${x} ${y + 2.5} m ${x + 2} ${y + 4.5} l ${x + 5.5} ${y} l S\n`;
  };

  return page;
};

export const drawShapes = ({ shapes, hairlines }) =>
  `q 0 G 0.9 w\n${shapes}${hairlines && `${greys.rule} G 0.4 w\n${hairlines}S\n`}Q`;
