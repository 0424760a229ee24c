import { encode } from 'uqr';

// A frame as a QR code: an SVG path on a square of `side` modules. Missed frames
// are made up for, so the lowest error correction will do. Encrypted data suits
// every mask alike, and trying all eight would cost a phone most of the time.
export const drawFrame = text => {
  const { data, size } = encode(text, { ecc: 'L', maskPattern: 2, border: 4 });
  let path = '';
  data.forEach((row, y) => {
    for (let x = row.indexOf(true); x !== -1;) {
      const end = row.indexOf(false, x);
      path += `M${x} ${y}h${end - x}v1H${x}z`;
      x = row.indexOf(true, end);
    }
  });
  return { side: size, path };
};
