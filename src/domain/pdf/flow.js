import { createPage } from './page.js';
import { greys, MARGIN, RIGHT, styles, WIDTH } from './styles.js';
import { wrap } from './wrap.js';

const PAD_X = 4;
const PAD_Y = 2;
const SECTION_GAP = 14;
// A heading keeps at least this much of its section on its own page.
const KEEP_WITH_HEADING = 40;

// The loops over pieces are indexed: with no JIT, iterators are slow.
const measureHeight = blocks => {
  let height = 0;
  for (let at = 0; at < blocks.length; at += 1) {
    height += blocks[at].height;
  }
  return height;
};

// Runs content down the pages. A cell is a list of paragraphs `{ text, style }`
// and of blocks `{ height, photo?, ink? }`; false entries are skipped.
export const createFlow = ({ typesetter, pace, frame }) => {
  const flow = { pages: [], page: null, y: 0, typesetter };

  flow.addPage = () => {
    flow.page = createPage();
    flow.pages.push(flow.page);
    flow.y = flow.pages.length === 1 ? frame.firstTop : frame.top;
  };

  flow.makeRoom = height => {
    const fits = flow.y + height <= frame.bottom;
    if (!fits) {
      flow.addPage();
    }
    return fits;
  };

  const splitCell = (cell, width) => {
    const blocks = [];
    for (let at = 0; at < cell.length; at += 1) {
      const part = cell[at];
      if (part?.style) {
        const { style } = part;
        const lines = wrap(typesetter, part.text, style, width);
        for (let line = 0; line < lines.length; line += 1) {
          blocks.push({ text: lines[line], style, height: style.leading });
        }
      } else if (part) {
        blocks.push(part);
      }
    }
    return blocks;
  };

  const place = (blocks, x, top, width) => {
    let y = top;
    for (let at = 0; at < blocks.length; at += 1) {
      const block = blocks[at];
      if (block.text) {
        flow.page.text(block.text, x, y, block.style);
      } else if (block.photo) {
        flow.page.photos.push({ ...block, x, y, width });
      } else if (block.ink) {
        flow.page.inks.push({ ...block, x, y });
      }
      y += block.height;
    }
  };

  const takeFitting = (blocks, room) => {
    let count = 0;
    for (let used = 0; count < blocks.length; count += 1) {
      used += blocks[count].height;
      if (used > room) {
        break;
      }
    }
    return blocks.splice(0, count);
  };

  flow.skip = height => {
    flow.y += height;
  };

  flow.paragraphs = (cell, width = WIDTH) => {
    for (const block of splitCell(cell, width)) {
      flow.makeRoom(block.height);
      place([block], MARGIN, flow.y, width);
      flow.y += block.height;
    }
  };

  const drawHeading = title => {
    flow.paragraphs([{ text: title, style: styles.heading }]);
    flow.skip(3);
  };

  flow.heading = (title, keep = KEEP_WITH_HEADING) => {
    flow.skip(SECTION_GAP);
    flow.makeRoom(styles.heading.leading + 3 + keep);
    drawHeading(title);
  };

  // Columns are `[title, width]`; with no titles there is no header row. A row
  // stays on one page unless it is taller than a page. In a ragged table a row
  // is ruled only around the cells that it has.
  flow.table = async ({
    title,
    laterTitle = title,
    columns,
    rows,
    layOutCells,
    padding = PAD_Y,
    isRagged,
  }) => {
    const edges = [MARGIN];
    columns.forEach(([, width], at) => edges.push(edges[at] + width));
    const widths = columns.map(([, width]) => width - 2 * PAD_X);
    const titles = columns.map(([text], at) =>
      splitCell([text && { text, style: styles.column }], widths[at] + PAD_X),
    );
    const headerHeight = columns[0][0]
      ? Math.max(...titles.map(measureHeight)) + 6
      : 0;
    const tallestRow = frame.bottom - frame.top - headerHeight - 20;
    let top = null;

    const open = () => {
      top = flow.y;
      if (headerHeight > 0) {
        flow.page.fill(MARGIN, top, WIDTH, headerHeight, greys.shade);
        titles.forEach((lines, at) => place(lines, edges[at] + PAD_X, top + 3));
        flow.y += headerHeight;
      }
      flow.page.fill(MARGIN, top - 0.4, WIDTH, 0.8, greys.ink);
    };
    const rule = (xs, from) =>
      xs.forEach(x => flow.page.hairline(x, from, x, flow.y));
    const close = () => rule(isRagged ? [] : edges, top);
    const turnPage = () => {
      close();
      flow.addPage();
      if (title) {
        drawHeading(laterTitle);
      }
      open();
    };
    const drawRow = (cells, height) => {
      for (let at = 0; at < cells.length; at += 1) {
        place(cells[at], edges[at] + PAD_X, flow.y + padding, widths[at]);
      }
      flow.y += height;
      const right = isRagged ? edges[cells.length] : RIGHT;
      flow.page.hairline(MARGIN, flow.y, right, flow.y);
      if (isRagged) {
        rule(edges.slice(0, cells.length + 1), flow.y - height);
      }
    };
    const rowHeight = cells =>
      Math.max(...cells.map(measureHeight)) + 2 * padding;

    for (const row of rows) {
      const cells = layOutCells(row).map((cell, at) =>
        splitCell(cell, widths[at]),
      );
      const [key] = cells[0];
      let height = rowHeight(cells);
      const needed = height > tallestRow ? KEEP_WITH_HEADING : height;
      if (top === null) {
        if (title) {
          flow.heading(title, headerHeight + needed);
        } else {
          flow.makeRoom(headerHeight + needed);
        }
        open();
      } else if (flow.y + needed > frame.bottom) {
        turnPage();
      }
      while (flow.y + height > frame.bottom) {
        const room = frame.bottom - flow.y - 2 * padding;
        const part = cells.map(blocks => takeFitting(blocks, room));
        drawRow(part, rowHeight(part));
        turnPage();
        // Each page says whose row this is.
        if (headerHeight > 0 && key && cells[0].length === 0) {
          cells[0].push(key);
        }
        height = rowHeight(cells);
      }
      drawRow(cells, height);
      if (pace.isDue()) {
        await pace.rest();
      }
    }
    if (top !== null) {
      close();
    }
  };

  // One row of boxes, each `[width, ...paragraphs]`.
  flow.boxes = (boxes, options) =>
    flow.table({
      columns: boxes.map(([width]) => ['', width]),
      rows: [boxes],
      layOutCells: row => row.map(box => box.slice(1)),
      padding: 4,
      ...options,
    });

  flow.addPage();
  return flow;
};
