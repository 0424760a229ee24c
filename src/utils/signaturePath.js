import { signatureBox } from '../domain/documents/strokes';

const SHORTEST_STEP = 3;

const clamp = (value, most) => Math.min(most, Math.max(0, Math.round(value)));

export const toBoxPoint = ({ x, y }, padWidth) => {
  const scale = signatureBox.width / padWidth;
  return [
    clamp(x * scale, signatureBox.width),
    clamp(y * scale, signatureBox.height),
  ];
};

export const isNewPoint = (points, [x, y]) => {
  const last = points[points.length - 1];
  return !last || Math.hypot(x - last[0], y - last[1]) >= SHORTEST_STEP;
};

// Curves run between midpoints, with each touch as the control point, so joins are smooth.
export const strokePath = points => {
  if (points.length === 0) {
    return '';
  }
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${x} ${y} ${Math.round((x + nextX) / 2)} ${Math.round((y + nextY) / 2)}`;
  });
  const end = points[points.length - 1];
  return `M${points[0].join(' ')}${curves.join('')}L${end.join(' ')}`;
};
