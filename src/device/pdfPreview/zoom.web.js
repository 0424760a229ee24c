const MAX_ZOOM = 4;
const STEP = 1.5;

const spread = ([a, b]) =>
  Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

/** Widens the column of pages by buttons or pinch, about the view's centre. */
export function enableZoom({ scroller, column, zoomIn, zoomOut }) {
  let zoom = 1;
  let lastSpread = 0;

  const zoomBy = factor => {
    const { clientWidth, clientHeight } = scroller;
    const x = (scroller.scrollLeft + clientWidth / 2) / scroller.scrollWidth;
    const y = (scroller.scrollTop + clientHeight / 2) / scroller.scrollHeight;
    zoom = Math.min(MAX_ZOOM, Math.max(1, zoom * factor));
    column.style.width = `${zoom * 100}%`;
    scroller.scrollTo(
      x * scroller.scrollWidth - clientWidth / 2,
      y * scroller.scrollHeight - clientHeight / 2,
    );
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
