/**
 * Of the codes whose centre is in the frame, the one nearest its middle. Each
 * has `x` and `y`, measured from the middle. The patched camera does the same.
 */
export const findAimedCode = (codes, frame) =>
  codes
    .filter(
      ({ x, y }) =>
        Math.abs(x) <= frame.width / 2 && Math.abs(y) <= frame.height / 2,
    )
    .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y))[0];
