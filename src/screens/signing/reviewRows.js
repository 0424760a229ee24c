import {
  damageText,
  inventorySummary,
  methodNames,
  refusalText,
} from '../../domain/documents/index';
import { counted } from '../../domain/plural';

// What a signer reads, taken from the texts that they will sign. A row is
// `{ id, itemId, tag, name, details, notes: [{ text, photos }], photos }`.

const noteOf = (damage, when) => ({
  text: when ? `${damageText(damage)} (${when})` : damageText(damage),
  photos: damage.photos,
});

const lineRow = line =>
  line.voided
    ? {
        id: `void/${line.tag}`,
        tag: line.tag,
        name: 'Tag not used',
        details: line.voided,
        isVoid: true,
      }
    : {
        id: `line/${line.id}`,
        itemId: line.id,
        tag: line.tag,
        name: line.quantity ? `${line.quantity} × ${line.name}` : line.name,
        details: [
          line.room,
          line.part && `Part ${line.part}`,
          line.contents,
          line.ownerPacked && 'Packed by owner',
          line.highValue && 'High value',
          line.makeModel,
          line.serial && `Serial ${line.serial}`,
          line.notes,
        ]
          .filter(Boolean)
          .join(' · '),
        notes: line.damages?.map(damage => noteOf(damage)),
        photos: line.photos,
      };

const markNames = {
  present: 'Received',
  damaged: 'Received with new damage',
  missing: 'Missing',
  earlier: 'Missing since an earlier hand-off',
  unchecked: 'Not checked',
};

const pieceRows = (handOff, nameOf) =>
  handOff.sheets
    .flatMap(sheet => sheet.cells)
    .filter(cell => cell.itemId)
    .map(({ itemId, tag, mark, method, shortBy }) => ({
      id: `piece/${itemId}`,
      itemId,
      tag,
      name: nameOf(itemId),
      details: [
        markNames[mark],
        shortBy && `${shortBy} short`,
        methodNames[method],
      ]
        .filter(Boolean)
        .join(' · '),
    }));

const findingRows = (handOff, exceptions) => {
  const damaged = new Map(exceptions?.damaged.map(one => [one.itemId, one]));
  return handOff.noted.map(({ itemId, tag, name, kind, text }) => {
    const entry = kind === 'damaged' ? damaged.get(itemId) : undefined;
    return {
      id: `${kind}/${itemId}`,
      itemId,
      tag,
      name,
      isAbsent: kind === 'missing' || kind === 'short',
      notes: [
        { text, photos: entry?.findings?.flatMap(one => one.photos ?? []) },
        ...(entry?.origin ?? []).map(one => noteOf(one, 'at origin')),
        ...(entry?.earlier ?? []).map(one =>
          noteOf(one, one.title.toLowerCase()),
        ),
      ],
    };
  });
};

const extraRow = ({ id, description }) => ({
  id: `extra/${id}`,
  name: description,
  notes: [{ text: 'Extra piece with no tag' }],
});

const differenceText = ({ label, before, after }) => {
  if (before && after) {
    return `${label} changed from “${before}” to “${after}”`;
  }
  return after ? `${label} added: ${after}` : `${label} removed: ${before}`;
};

const changeRow = ({ itemId, tag, name, differences }) => ({
  id: `change/${itemId}`,
  itemId,
  tag,
  name,
  details: 'Changed after signing',
  notes: differences.map(one => ({
    text: differenceText(one),
    photos: one.photos,
  })),
});

// `{ headlines, noted, all }`. A hand-off's text holds only the tags of pieces
// that are in order, so `nameOf(itemId)` helps to recognise them.
export const reviewOf = (sitting, nameOf) => {
  const snapshots = sitting.documents.map(document => document.snapshot);
  const part = name => snapshots.find(snapshot => snapshot[name])?.[name];
  const [inventory, handOff, exceptions, refusal] = [
    'inventory',
    'handOff',
    'exceptions',
    'refusal',
  ].map(part);
  const lines = inventory?.lines.map(lineRow);
  const changes = exceptions?.changes ?? [];
  return {
    headlines: [
      refusal && refusalText(refusal),
      handOff?.reconciliation,
      ...(inventory ? inventorySummary(inventory).split(' · ') : []),
      changes.length > 0 &&
        `${counted(changes.length, 'item')} changed after signing`,
    ].filter(Boolean),
    noted: [
      ...(handOff ? findingRows(handOff, exceptions) : []),
      ...(exceptions?.extras ?? []).map(extraRow),
      ...changes.map(changeRow),
      ...(lines ?? []).filter(row => row.notes),
    ],
    all: lines ?? (handOff ? pieceRows(handOff, nameOf) : []),
    listsItems: lines !== undefined,
  };
};
