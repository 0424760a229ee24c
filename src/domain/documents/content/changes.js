import { asItemName, asTime, phrase } from '../phrase.js';
import {
  body,
  column,
  describePhotoStack,
  quiet,
  strong,
} from './paragraphs.js';

const chooseSentence = ({ before, after }) => {
  if (before && after) {
    return 'changedFromTo';
  }
  return after ? 'changeAdded' : 'changeRemoved';
};

// How items differ from what was signed before: a row for each difference.
export const describeChanges = (paper, title, changes) => {
  const describeSide = (text, photos) =>
    text
      ? [body(text), ...describePhotoStack(paper, photos)]
      : [quiet(phrase('nothing'))];
  return {
    id: `changes/${title}`,
    type: 'table',
    part: 'report',
    title: phrase(title),
    columns: [
      column('field.item', 108, 'detail'),
      column('asSigned', 144),
      column('now', 144),
      column('change', 144, 'detail'),
    ],
    padding: 4,
    hasPhotos: true,
    rows: changes.flatMap(({ itemId, tag, name, kind, differences }) =>
      differences.map(difference => ({
        itemId,
        tag,
        name,
        kind,
        ...difference,
      })),
    ),
    identify: ({ itemId, tag, name }) => ({
      itemId,
      tag,
      name: asItemName(name),
    }),
    listCells: row => [
      [strong(row.tag), body(asItemName(row.name))],
      describeSide(row.before, row.after ? [] : row.photos),
      describeSide(row.after, row.photos),
      [
        strong(
          row.kind === 'edited' ? row.label : phrase(`change.${row.kind}`),
        ),
        body(phrase('changedBy', { name: row.by })),
        quiet(asTime(row.at)),
      ],
    ],
    listNotes: ({ label, before, after, photos }) => [
      {
        text: phrase(chooseSentence({ before, after }), {
          label,
          before,
          after,
        }),
        photos,
      },
    ],
  };
};
