import { createTurns } from '../../domain/turns.js';
import {
  finishSignIn,
  forgetSession,
  readSession,
  saveSession,
} from './signIn.js';
import { openWorkspace } from './workspace.js';

// Moves between the phases 'signedOut', 'signedIn', 'noOrg' and 'failed', and
// tells `onChange` of each as `{ phase, workspace, notice, canRetry }`.
export const createSessionControl = (device, onChange) => {
  const inTurn = createTurns();
  let workspace = null;

  // Screens are taken down before the database that they read.
  const leave = async state => {
    const closing = workspace;
    workspace = null;
    onChange(state);
    await closing?.close();
  };

  const handIn = async session => {
    await leave({ phase: 'noOrg', notice: 'Handing in unsent work…' });
    const removed = await openWorkspace({ device, session });
    try {
      await removed.sync.handIn();
      await removed.erase();
      await forgetSession(device);
      onChange({ phase: 'noOrg' });
    } catch (error) {
      await removed.close();
      const notice = `Your unsent work is still on this phone. ${error.message}`;
      onChange({ phase: 'noOrg', notice, canRetry: true });
    }
  };

  const loseAccess = async (session, error) => {
    if (error.body?.removed) {
      await saveSession(device, { ...session, removed: true });
      await handIn(session);
      return;
    }
    await forgetSession(device);
    await leave(
      error.code === 'no_org'
        ? { phase: 'noOrg' }
        : {
            phase: 'signedOut',
            notice: 'Sign in again. Your work is safe on this phone.',
          },
    );
  };

  const step = task =>
    inTurn(task).catch(error =>
      onChange({ phase: 'failed', notice: error.message, canRetry: true }),
    );

  const enter = async session => {
    if (session.removed) {
      await handIn(session);
      return;
    }
    await workspace?.close();
    const opened = await openWorkspace({
      device,
      session,
      onAccessLost: error =>
        step(() => workspace === opened && loseAccess(session, error)),
    });
    workspace = opened;
    opened.sync.start();
    onChange({ phase: 'signedIn', workspace });
  };

  return {
    // Needs no network: the keystore holds who is signed in.
    resume: () =>
      step(async () => {
        const session = await readSession(device);
        await (session ? enter(session) : leave({ phase: 'signedOut' }));
      }),

    followLink: link =>
      step(async () => {
        let session;
        try {
          session = await finishSignIn(device, link);
        } catch (error) {
          await leave(
            error.code === 'no_org'
              ? { phase: 'noOrg' }
              : { phase: 'signedOut', notice: error.message },
          );
        }
        if (session) {
          await saveSession(device, session);
          await enter(session);
        }
      }),

    // Unsent work stays in the user's database for their next sign-in.
    signOut: () =>
      step(async () => {
        await forgetSession(device);
        workspace?.api.signOut().catch(() => {});
        await leave({ phase: 'signedOut' });
      }),

    stop: () => step(() => workspace?.close()),
  };
};
