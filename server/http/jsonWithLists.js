import { Readable } from 'node:stream';

const PER_PIECE = 200;

function* listChunks(head, lists) {
  yield JSON.stringify(head).slice(0, -1);
  for (const [name, texts] of lists) {
    yield `,"${name}":[`;
    for (let at = 0; at < texts.length; at += PER_PIECE) {
      yield `${at > 0 ? ',' : ''}${texts.slice(at, at + PER_PIECE)}`;
    }
    yield ']';
  }
  yield '}';
}

// The JSON of `head` with the named `lists`, whose entries are JSON already. A
// long one is a stream, so its start is on the way while its end is joined.
export const jsonWithLists = ({ head, lists }) =>
  Array.from(lists.values()).some(texts => texts.length > PER_PIECE)
    ? Readable.from(listChunks(head, lists))
    : Array.from(listChunks(head, lists)).join('');
