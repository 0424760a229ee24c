// PDF has only cubic curves. Gives the three points of the one that equals a
// quadratic curve from `[x, y]` by `[controlX, controlY, endX, endY]`.
export const toCubic = (start, [controlX, controlY, endX, endY]) => {
  const towardControl = ([x, y]) => [
    (x + 2 * controlX) / 3,
    (y + 2 * controlY) / 3,
  ];
  return [towardControl(start), towardControl([endX, endY]), [endX, endY]];
};
