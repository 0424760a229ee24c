import {
  body,
  column,
  gap,
  labelledBox,
  quiet,
  strong,
} from '../content/paragraphs.js';
import { asTime, ifAny, phrase } from '../phrase.js';

// What every document says of the hand-offs before it.

// Its signers do not say between whom an unsigned hand-off was. "Received by"
// would claim too much.
export const describeUnsignedParties = ({ snapshot: { handOff, version } }) =>
  version > 1 && {
    id: 'parties',
    type: 'boxes',
    part: 'terms',
    boxes: [
      labelledBox(
        270,
        phrase('chainFrom'),
        handOff.fromParty,
        quiet(handOff.fromCompany),
      ),
      labelledBox(
        270,
        phrase('chainTo'),
        handOff.toParty,
        quiet(handOff.toCompany),
      ),
    ],
  };

// A hand-off that only the crew sealed is a gap, which every later document names.
export const describeGaps = ({ snapshot: { chain = [] } }) => {
  const gaps = chain.filter(link => link.unsigned);
  return (
    gaps.length > 0 && {
      id: 'gaps',
      type: 'paragraphs',
      part: 'summary',
      paragraphs: gaps.flatMap(({ unsigned }) => [
        gap(8),
        { ...strong(unsigned), headline: unsigned },
      ]),
    }
  );
};

export const describeChain = ({ snapshot }) => ({
  id: 'chain',
  type: 'table',
  part: 'terms',
  title: phrase('chain'),
  columns: [
    column('chainEvent', 100, 'detail'),
    column('chainFrom', 155, 'labelledDetail'),
    column('chainTo', 155, 'labelledDetail'),
    column('chainSigned', 130, 'labelledDetail'),
  ],
  rows: snapshot.chain,
  identify: ({ title }) => ({ name: title, isFixed: true }),
  listCells: ({ title, from, to, at, itemCount, unsigned }) => [
    [strong(title), quiet(ifAny('chainItems', itemCount))],
    [body(from)],
    [body(to)],
    [unsigned && strong(phrase('chainUnsigned')), body(asTime(at))],
  ],
});
