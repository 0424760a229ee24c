import { shrinkForPrint } from '../src/domain/pdf/printSizes.js';

// A JPEG's bytes in one of the `printSizes`.
export const atPrintSize = async (jpeg, size = 'print') => {
  // Slow to load, and most commands never need it.
  const { default: sharp } = await import('sharp');
  return shrinkForPrint(size, ({ longEdge, quality }) =>
    sharp(jpeg, { failOn: 'none' })
      .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality })
      .toBuffer(),
  );
};
