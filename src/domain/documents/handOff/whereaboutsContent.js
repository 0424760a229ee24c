import { body, column, strong } from '../content/paragraphs.js';
import { asItemName, asPlace, phrase } from '../phrase.js';
import { identifyItem } from './sharedContent.js';

// What a receipt adds when only part of the inventory changes hands.

export const describeWhereabouts = (rows = []) => ({
  id: 'whereabouts',
  type: 'table',
  part: 'report',
  title: phrase('whereabouts'),
  columns: [
    column('where', 200, 'detail'),
    column('whereCount', 50, 'labelledDetail'),
    column('whereTags', 290, 'labelledDetail'),
  ],
  rows,
  identify: ({ where }) => ({ name: where, isFixed: true }),
  listCells: ({ where, count, tags }) => [
    [strong(where)],
    [body(String(count))],
    [body(tags)],
  ],
});

export const describeHandedOver = (rows = []) => ({
  id: 'handedOver',
  type: 'table',
  part: 'report',
  title: phrase('handedOver'),
  columns: [
    column('field.tag', 52, 'detail'),
    column('field.name', 298, 'detail'),
    column('handedCount', 70, 'labelledDetail'),
    column('handedFrom', 120, 'labelledDetail'),
  ],
  rows,
  identify: identifyItem,
  listCells: ({ tag, name, count, quantity, fromPlace }) => [
    [strong(tag)],
    [body(asItemName(name))],
    [
      body(
        count < quantity
          ? phrase('countOf', { count, quantity })
          : String(count),
      ),
    ],
    [body(asPlace(fromPlace))],
  ],
});
