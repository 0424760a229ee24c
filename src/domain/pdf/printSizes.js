// A photo prints about 2.4 inches wide, so 640 pixels give 270 dots an inch and
// 400 give 170. Each step is tried until one fits the size's `mostBytes`.
export const printSizes = {
  print: {
    mostBytes: 60000,
    steps: [
      { longEdge: 640, quality: 65 },
      { longEdge: 640, quality: 45 },
      { longEdge: 480, quality: 45 },
    ],
  },
  compact: {
    mostBytes: 21000,
    steps: [
      { longEdge: 480, quality: 50 },
      { longEdge: 400, quality: 45 },
      { longEdge: 360, quality: 35 },
      { longEdge: 300, quality: 30 },
    ],
  },
};

const PHOTO_BYTES_PER_DOCUMENT = 12e6;

// Keeps a document of up to 600 photos under 15 MB, which e-mail carries.
export const choosePrintSize = photoCount =>
  photoCount * printSizes.print.mostBytes <= PHOTO_BYTES_PER_DOCUMENT
    ? 'print'
    : 'compact';

// `resize(step)` makes a copy and gives anything with its `length` in bytes.
export const shrinkForPrint = async (size, resize) => {
  const { mostBytes, steps } = printSizes[size];
  let copy;
  for (const step of steps) {
    copy = await resize(step);
    if (copy.length <= mostBytes) {
      break;
    }
  }
  return copy;
};
