import { encode } from 'uqr';

// The caller leaves four modules of white around it. A fixed `maskPattern`
// spares trying all eight.
export const drawQrCode = (page, text, { x, y, side, maskPattern }) => {
  const { data, size } = encode(text, { ecc: 'M', border: 0, maskPattern });
  const unit = (side / size).toFixed(3);
  let modules = '';
  data.forEach((row, top) =>
    row.forEach((isDark, left) => {
      modules += isDark ? `${left} ${top} 1 1 re ` : '';
    }),
  );
  page.shapes += `q 0 g ${unit} 0 0 ${unit} ${x} ${y} cm ${modules}f Q\n`;
};
