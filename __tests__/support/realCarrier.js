import { join } from 'node:path';
import { addCarrier } from './carrier';
import { startRealBackend } from './realBackend';

// The app's test environment would load this package's browser build, and only
// the API description uses it.
jest.mock('yaml', () => ({}));

// For screens whose endpoints the fake backend lacks. No page is asked for, so
// the browser build need not exist. Paths are given, since the app's Babel
// erases import.meta.
export const startRealCarrier = async () =>
  addCarrier(
    await startRealBackend({
      webDist: join(__dirname, '../../web/dist'),
      tasksFile: join(__dirname, '../../server/workers/tasks.js'),
    }),
  );
