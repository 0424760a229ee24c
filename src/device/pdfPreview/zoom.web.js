const MAX_ZOOM = 4;
const STEP = 1.5;

const spread = ([a, b]) =>
  Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

/** Widens the column of pages by buttons or pinch, about the view's centre. */
export function enableZoom({ scroller, column, zoomIn, zoomOut }) {
  let zoom = 1;
  let lastSpread = 0;

  const zoomBy = factor => {
    const next = Math.min(MAX_ZOOM, Math.max(1, zoom * factor));
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = scroller;
    const keepCentre = (offset, size) =>
      ((offset + size / 2) * next) / zoom - size / 2;
    column.style.width = `${next * 100}%`;
    scroller.scrollTo(
      keepCentre(scrollLeft, clientWidth),
      keepCentre(scrollTop, clientHeight),
    );
    zoom = next;
  };

  zoomIn.addEventListener('click', () => zoomBy(STEP));
  zoomOut.addEventListener('click', () => zoomBy(1 / STEP));
  scroller.addEventListener(
    'touchstart',
    ({ touches }) => {
      lastSpread = touches.length === 2 ? spread(touches) : 0;
    },
    { passive: true },
  );
  scroller.addEventListener(
    'touchmove',
    ({ touches }) => {
      if (touches.length === 2 && lastSpread > 0) {
        zoomBy(spread(touches) / lastSpread);
        lastSpread = spread(touches);
      }
    },
    { passive: true },
  );
}
