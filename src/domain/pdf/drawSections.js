import { splitIntoGroups } from '../collections.js';
import { phrase } from '../documents/phrase.js';
import { drawBarcode } from './frame.js';
import { greys, MARGIN, styles, WIDTH } from './styles.js';
import { wrap } from './wrap.js';

const PHOTOS_ACROSS = 3;
const GRID_LINE = 8;

const gridLooks = {
  reversed: { fill: greys.ink, tag: 'reversed', words: 'smallReversed' },
  shaded: { fill: 0.8, tag: 'strong', words: 'smallStrong' },
  quiet: { fill: greys.shade, tag: 'strong', words: 'small' },
  ticked: { tag: 'strong', words: 'small', indent: 8 },
};

const drawGridCell = (page, { look, tag, words }, box) => {
  const { x, y, width, height } = box;
  if (look.fill !== undefined) {
    page.fill(x, y, width, height, look.fill);
  }
  page.outline(x, y, width, height);
  page.text(tag, x + 3, y + 2, styles[look.tag]);
  if (look.indent) {
    page.tick(x + 3, y + 13.5);
  }
  words.forEach((word, at) =>
    page.text(
      word,
      x + 3 + (look.indent ?? 0),
      y + 12 + at * GRID_LINE,
      styles[look.words],
    ),
  );
};

// Draws the sections of documents/content. `voice.listLines` gives a phrase in
// each language of the document, and `voice.sayAll` does so on one line.
export const createSectionDrawer = (flow, { voice, pace }) => {
  const { typesetter } = flow;
  const { listLines, sayAll } = voice;

  const set = paragraphs => {
    const cell = [];
    for (let at = 0; at < paragraphs.length; at += 1) {
      const paragraph = paragraphs[at];
      const style = paragraph && styles[paragraph.style];
      if (!style) {
        cell.push(paragraph);
      } else if (typeof paragraph.text === 'string') {
        cell.push({ text: paragraph.text, style });
      } else if (!voice.isBilingual || style === styles.label) {
        cell.push({ text: sayAll(paragraph.text), style });
      } else {
        listLines(paragraph.text).forEach(text => cell.push({ text, style }));
      }
    }
    return cell;
  };

  const sayTitles = title => ({
    title: sayAll(title),
    laterTitle: sayAll(phrase('continued', { title })),
  });

  const drawers = {
    masthead: ({ barcode, paragraphs }) => {
      const { left, bottom } = drawBarcode(flow, barcode);
      flow.paragraphs(set(paragraphs), left - MARGIN - 16);
      flow.y = Math.max(flow.y, bottom) + 10;
    },

    paragraphs: ({ title, keepWithNext, paragraphs }) => {
      if (title) {
        flow.heading(sayAll(title), keepWithNext);
      }
      flow.paragraphs(set(paragraphs));
    },

    boxes: ({ title, spaceAbove = 0, boxes }) => {
      flow.skip(spaceAbove);
      return flow.boxes(
        boxes.map(([width, ...paragraphs]) => [width, ...set(paragraphs)]),
        { title: title && sayAll(title) },
      );
    },

    table: ({ title, none, columns, rows, listCells, padding }) => {
      if (rows.length === 0) {
        flow.heading(sayAll(title), styles.prose.leading);
        return flow.paragraphs(set([{ text: none, style: 'prose' }]));
      }
      return flow.table({
        ...sayTitles(title),
        columns: columns.map(column => [
          listLines(column.title).join('\n'),
          column.width,
        ]),
        rows,
        padding,
        layOutCells: row => listCells(row).map(set),
      });
    },

    gallery: ({ title, rows, listCells }) =>
      flow.table({
        ...sayTitles(title),
        columns: Array(PHOTOS_ACROSS).fill(['', WIDTH / PHOTOS_ACROSS]),
        rows: splitIntoGroups(PHOTOS_ACROSS, rows),
        padding: 4,
        isRagged: true,
        layOutCells: group => group.map(row => set(listCells(row)[0])),
      }),

    grid: async ({ title, rows, listCells, chooseLook }) => {
      let widest = 0;
      const cells = rows.map(row => {
        const look = gridLooks[chooseLook(row)];
        const [tag, ...words] = set(listCells(row)[0].filter(Boolean)).map(
          ({ text, style }) => {
            const line = wrap(typesetter, text, style, Infinity).join(' ');
            widest = Math.max(widest, typesetter.measureWidth(line, style));
            return line;
          },
        );
        return { look, tag, words };
      });
      const across =
        [12, 10, 8, 6].find(count => WIDTH / count >= widest + 6) ?? 1;
      const width = WIDTH / across;
      flow.heading(sayAll(title), 14 + GRID_LINE);
      for (const group of splitIntoGroups(across, cells)) {
        const lines = Math.max(...group.map(({ words }) => words.length));
        const height = 14 + lines * GRID_LINE;
        flow.makeRoom(height);
        group.forEach((cell, at) => {
          const x = MARGIN + at * width;
          drawGridCell(flow.page, cell, { x, y: flow.y, width, height });
        });
        flow.skip(height);
        await pace.rest();
      }
    },
  };

  return section => drawers[section.type](section);
};
