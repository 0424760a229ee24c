// npm run simulate -- [COUNT] [FIRST SEED]
import { startRestorableBackend } from '../restorableBackend.js';
import { simulate } from './simulate.js';

const [count = 1000, first = 1] = process.argv.slice(2).map(Number);
const totals = { items: 0, photos: 0, checks: 0, handOffs: 0, documents: 0 };
// In how many runs each kind of notice was due.
const notices = {};
const passing = { passes: 0, lostPhones: 0 };
let failed = 0;

for (let seed = first; seed < first + count; seed += 1) {
  const server = await startRestorableBackend();
  try {
    const records = await simulate(server, seed);
    Object.keys(totals).forEach(type => (totals[type] += records[type].length));
    passing.passes += records.passCount;
    passing.lostPhones += Number(records.isPhoneLost);
    records.noticeKinds.forEach(
      kind => (notices[kind] = (notices[kind] ?? 0) + 1),
    );
  } catch (error) {
    failed += 1;
    console.error(`Seed ${seed}:`, error);
  } finally {
    await server.stop();
  }
}

console.log(totals, passing, notices);
console.log(`${count - failed} passed, ${failed} failed`);
process.exitCode = Number(failed > 0);
