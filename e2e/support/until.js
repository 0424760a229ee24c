import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';

export const until = async isDone => {
  for (const end = Date.now() + 40_000; !(await isDone()); await pause(100)) {
    assert.ok(Date.now() < end, `Timed out: ${isDone}`);
  }
};
