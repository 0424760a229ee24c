import { withAside } from './phrase.js';

// An entry of a review, put into words for a small screen. Its `blocks` are
// `{ label, isFinding, lines }`, and a line is `{ text, isQuiet, photos }`.

const QUIET_STYLES = ['quiet', 'small', 'label'];

const putInWords = (paragraphs, say) =>
  paragraphs
    .filter(paragraph => paragraph?.text || paragraph?.photo)
    .map(({ text, style, isCode, meaning, photo, photos }) => ({
      text: say(meaning ? withAside(meaning, text) : text),
      isQuiet: Boolean(isCode) || QUIET_STYLES.includes(style),
      isStrong: ['value', 'total', 'carrier'].includes(style),
      photos: photo ? [photo] : photos,
    }));

const describeRow = ({ section, row, subject }, say) => {
  const shown = [subject.tag, say(subject.name)];
  const details = [];
  const blocks = [];
  section.listCells(row).forEach((cell, at) => {
    const { title, role } = section.columns?.[at] ?? {
      role: section.type === 'grid' && 'detail',
    };
    // A line's remarks are drawn as they stand now, beside the button for them.
    const own = cell.filter(paragraph => !paragraph?.isRemark);
    const lines = putInWords(own, say).filter(
      ({ text }) => !shown.includes(text) || role === 'labelledDetail' || !text,
    );
    if (role === 'detail' || role === 'labelledDetail') {
      const lead = role === 'detail' ? '' : `${say(title)} `;
      const inRun = lines.filter(line => !line.photos);
      details.push(...inRun.map(({ text }) => lead + text));
      blocks.push({ lines: lines.filter(line => line.photos) });
    } else {
      const isFinding = role === 'finding';
      blocks.push({ label: isFinding ? '' : say(title), isFinding, lines });
    }
  });
  return { details: details.join(' · '), blocks };
};

const describeByType = {
  row: describeRow,

  noted: ({ notes }, say) => ({
    blocks: [
      {
        isFinding: true,
        lines: notes
          .filter(({ text, photos }) => text || photos.length > 0)
          .map(({ text, photos }) => ({ text: say(text), photos })),
      },
    ],
  }),

  heading: ({ section }, say) => ({
    title: say(section.title),
    blocks: [
      { lines: section.rows.length > 0 ? [] : [{ text: say(section.none) }] },
    ],
  }),

  block: ({ section }, say) => ({
    title: say(section.title && (section.about ?? section.title)),
    blocks: (
      section.boxes?.map(box => box.slice(1)) ?? [section.paragraphs]
    ).map(paragraphs => ({
      lines: putInWords(
        paragraphs.filter(paragraph => !paragraph?.isShownElsewhere),
        say,
      ),
    })),
  }),
};

// `{ title, details, blocks }`
export const describeEntry = (entry, say) => {
  const { blocks, ...words } = describeByType[entry.type](entry, say);
  return { ...words, blocks: blocks.filter(({ lines }) => lines.length > 0) };
};
