import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { createPageCanvas, layOut } from './layout.web';
import { enableZoom } from './zoom.web';

// Keeps one page's bitmap near 30 MB however far it is zoomed.
const MAX_CANVAS_WIDTH = 2400;

async function drawPage(pdf, number, width) {
  const page = await pdf.getPage(number);
  const scale = width / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = createPageCanvas(width, Math.round(viewport.height));
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return canvas;
}

/**
 * Shows a PDF inside `host`, and resolves to a function that closes it. Only
 * the pages near the view hold a bitmap, so length costs little memory.
 */
export async function showPdf(host, bytes, labels, onError) {
  const pdf = await getDocument({ data: bytes, useWasm: false }).promise;
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const view = layOut(host, pdf.numPages, width / height, labels);
  const { scroller, column, pages, counter } = view;
  const nearby = new Set();
  let drawing = false;

  const sharpWidth = page =>
    Math.min(MAX_CANVAS_WIDTH, Math.round(page.clientWidth * devicePixelRatio));
  const needsDrawing = page => (page.firstChild?.width ?? 0) < sharpWidth(page);
  const nextPage = () => [...nearby].find(needsDrawing);

  // One page at a time, so that a long fling leaves no queue behind it.
  async function drawNearby() {
    if (drawing) {
      return;
    }
    drawing = true;
    try {
      for (let page = nextPage(); page; page = nextPage()) {
        const number = pages.indexOf(page) + 1;
        const canvas = await drawPage(pdf, number, sharpWidth(page));
        if (nearby.has(page)) {
          page.style.aspectRatio = canvas.width / canvas.height;
          page.replaceChildren(canvas);
        }
      }
    } catch (error) {
      // Closing cancels the page in progress, which is no failure.
      if (scroller.isConnected) {
        onError(error);
      }
    } finally {
      drawing = false;
    }
  }

  function countPages() {
    // The line slides down the view, so both ends of the document are reached.
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    const line =
      (scrollTop * scrollHeight) / Math.max(1, scrollHeight - clientHeight);
    const above = pages.filter(page => page.offsetTop <= line).length;
    counter.textContent = `${Math.max(1, above)} / ${pages.length}`;
  }

  const visibility = new IntersectionObserver(
    entries => {
      for (const { target, isIntersecting } of entries) {
        if (isIntersecting) {
          nearby.add(target);
        } else {
          nearby.delete(target);
          target.replaceChildren();
        }
      }
      drawNearby();
    },
    { root: scroller, rootMargin: '50% 0px' },
  );
  const resizing = new ResizeObserver(drawNearby);
  pages.forEach(page => visibility.observe(page));
  resizing.observe(column);
  scroller.addEventListener('scroll', countPages);
  enableZoom(view);
  countPages();

  return () => {
    visibility.disconnect();
    resizing.disconnect();
    nearby.clear();
    host.replaceChildren();
    pdf.destroy();
  };
}
