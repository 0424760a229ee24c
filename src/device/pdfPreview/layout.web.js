const element = (tag, css, properties = {}) => {
  const node = Object.assign(document.createElement(tag), properties);
  node.style.cssText = css;
  return node;
};

const zoomButton = (textContent, ariaLabel) =>
  element(
    'button',
    'width:44px;height:44px;border:0;background:none;color:inherit;font-size:22px;cursor:pointer',
    { textContent, ariaLabel },
  );

/** Fills `host` with a scrolling column of blank pages and a zoom bar. */
export function layOut(host, pageCount, aspectRatio, labels) {
  const pages = Array.from({ length: pageCount }, (_, index) =>
    element(
      'div',
      `position:relative;margin-bottom:8px;aspect-ratio:${aspectRatio};background:Canvas;box-shadow:0 0 2px GrayText`,
      {
        role: 'img',
        ariaLabel: labels.page
          .replace('{number}', index + 1)
          .replace('{count}', pageCount),
      },
    ),
  );
  const column = element('div', 'box-sizing:border-box;padding:8px 8px 64px');
  column.append(...pages);
  const scroller = element(
    'div',
    'position:absolute;inset:0;overflow:auto;scrollbar-gutter:stable;touch-action:pan-x pan-y',
    { tabIndex: 0, role: 'region', ariaLabel: labels.pages },
  );
  scroller.append(column);

  const zoomOut = zoomButton('−', labels.zoomOut);
  const zoomIn = zoomButton('+', labels.zoomIn);
  const counter = element('span', 'white-space:nowrap');
  const bar = element(
    'div',
    'position:absolute;bottom:12px;left:50%;transform:translateX(-50%);display:flex;align-items:center;border-radius:22px;background:CanvasText;color:Canvas;opacity:.8;font:14px NotoSans-Regular,sans-serif',
  );
  bar.append(zoomOut, counter, zoomIn);

  host.replaceChildren(scroller, bar);
  return { scroller, column, pages, zoomOut, zoomIn, counter };
}

export const createPageCanvas = (width, height) =>
  element('canvas', 'position:absolute;width:100%;height:100%', {
    width,
    height,
  });
