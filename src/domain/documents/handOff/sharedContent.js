import { body, column, strong } from '../content/paragraphs.js';
import { asItemName, ifAny, phrase } from '../phrase.js';

// What a receipt and an exception report both say.

export const identifyItem = ({ itemId, tag, name }) => ({
  itemId,
  tag,
  name: asItemName(name),
});

export const countExtras = extras => {
  const unmatched = extras.filter(extra => !extra.matchedItemId);
  const withheld = unmatched.filter(extra => extra.withheld).length;
  return [
    ifAny('extraCount', unmatched.length - withheld),
    ifAny('withheldCount', withheld),
  ];
};

export const describeExtras = (id, extras) => ({
  id,
  type: 'table',
  part: 'report',
  title: phrase('extras'),
  columns: [column('description', 400, 'detail'), column('matchedTo', 140)],
  rows: extras,
  identify: ({ description }) => ({ name: description }),
  listCells: ({ description, tag }) => [
    [body(description)],
    [tag ? strong(tag) : body(phrase('noMatch'))],
  ],
  listNotes: ({ tag }) => !tag && [{ text: phrase('extra') }],
});
