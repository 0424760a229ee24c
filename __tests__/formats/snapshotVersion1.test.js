import { ana, createMove } from '../../server/demo/sample/move.js';
import {
  checkSitting,
  exceptionRecords,
} from '../../src/domain/documents/index.js';
import { listSignedRemarksByItem } from '../../src/domain/documents/remarks.js';
import { applyEdit, splitIntoEdits } from '../../src/domain/records/edits.js';
import { isContentType } from '../../src/domain/records/types.js';
import { connect } from '../support/backendFixtures.js';
import { addCarrier } from '../support/carrier.js';
import { readPrinted } from '../support/printedPages.js';
import { startRealBackend } from '../support/realBackend.js';
// Made by release 0.2.0: the changes of a move with a refusal, an inventory, a
// pickup and a troubled transfer, and the paragraphs that each PDF printed.
import stored from './version1Move.json';

const sittings = stored.changes.filter(({ type }) => type === 'sittings');

const replay = (count = stored.changes.length) => {
  const move = createMove({ startsAt: Date.parse('2026-06-09T00:00:00Z') });
  const { contents, directory } = move.job;
  for (const change of stored.changes.slice(0, count)) {
    for (const edit of splitIntoEdits(change)) {
      const set = isContentType(edit.type) ? contents : directory;
      const old = set.get(edit.type, edit.id);
      set.put(edit.type, applyEdit(old, edit, { ...change, user: ana }));
    }
    for (const [hash, text] of Object.entries(change.snapshots ?? {})) {
      move.texts[hash] = text;
      move.snapshots[hash] = JSON.parse(text);
    }
  }
  return move;
};

const untilInventory = () => replay(stored.changes.indexOf(sittings[1]) + 1);

test('each sitting still verifies, and gives the records that were queued', () => {
  expect(sittings).toHaveLength(3);
  for (const sitting of sittings) {
    expect(checkSitting(sitting)).toEqual(sitting.fields);
  }
});

test('unsent sittings sync', async () => {
  const server = await startRealBackend();
  try {
    const api = connect(server, (await addCarrier(server)).driver);
    await api.push({ changes: stored.changes });
    const { documents } = await api.pull();
    expect(documents.map(({ id }) => id).sort()).toEqual(
      Object.keys(stored.printed).sort(),
    );
  } finally {
    await server.stop();
  }
});

test('a reprint says every word that the original said', async () => {
  const move = replay();
  const listWords = text => text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  for (const document of move.job.contents.all('documents')) {
    const { text } = await readPrinted(move.signed(document), 'reprint');
    const words = new Set(listWords(text));
    const lost = stored.printed[document.id].filter(paragraph =>
      listWords(paragraph).some(word => !words.has(word)),
    );
    expect(lost).toEqual([]);
    expect(text).not.toMatch(/declares|rider|Declared value/);
  }
});

test('untouched items have no exception, and touched ones only their own', () => {
  expect(exceptionRecords(replay().job, replay().snapshots)).toEqual([]);
  const move = untilInventory();
  expect(exceptionRecords(move.job, move.snapshots)).toEqual([]);
  move.edit('items', 'B1', { partCount: 3 });
  move.edit('damages', 'stain', { conditionCodes: ['SO'] });
  expect(exceptionRecords(move.job, move.snapshots)).toMatchObject([
    { differences: [{ label: 'Part', before: '1 of 2', after: '1 of 3' }] },
    {
      differences: [
        {
          before: 'Soiled, faded: left arm. Coffee',
          after: 'Soiled: left arm. Coffee',
        },
      ],
    },
  ]);
  move.sign({ purpose: 'changes' });
  expect(checkSitting(move.changes.at(-1)).documents).toHaveLength(1);
  expect(exceptionRecords(move.job, move.snapshots)).toEqual([]);
});

test('its remarks are in the item’s history', () => {
  const { job, snapshots } = replay();
  expect(listSignedRemarksByItem(job, snapshots).get('B4')).toMatchObject([
    { author: { name: 'Maria Schmidt' }, text: 'It was clean' },
    { author: { name: 'Maria Schmidt' }, text: 'Only dust' },
  ]);
});
