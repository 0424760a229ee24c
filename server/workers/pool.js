import { Piscina } from 'piscina';
import { ruleError } from '../../src/domain/errors/index.js';
import { ImportError } from '../import/readError.js';

const IDLE_MS = 60 * 1000;

const rebuildError = ({
  code,
  message,
  problem,
  parameters,
  problems,
  reading,
}) =>
  problems
    ? Object.assign(new ImportError(code, problems, reading), { message })
    : ruleError(problem, parameters);

// Runs the long jobs of tasks.js on other threads, so that this one goes on
// answering phones. Threads start when they are needed.
export const createWorkers = ({
  dataDir,
  databaseUrl,
  now = Date.now,
  tasksFile = new URL('tasks.js', import.meta.url).href,
}) => {
  const storage = { dataDir, databaseUrl };
  let pool;

  const run = async (task, input) => {
    pool ??= new Piscina({
      filename: tasksFile,
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: IDLE_MS,
    });
    const { result, rejected } = await pool.run({
      task,
      input,
      storage,
      now: now(),
    });
    if (rejected) {
      throw rebuildError(rejected);
    }
    return result;
  };

  return { run, close: async () => pool?.destroy() };
};
