import { t } from '../../domain/language/index.js';
import { createTurns } from '../../domain/turns.js';
import { keepUnrenderedPdfs } from './pdfs.js';
import {
  finishSignIn,
  forgetEmail,
  forgetIdentity,
  forgetSession,
  readAttempt,
  readSession,
  saveSession,
} from './signIn.js';
import { releaseSigningLock } from './signingLock.js';
import { queueSignOut, sendSignOuts } from './signOuts.js';
import { openWorkspace } from './workspace.js';

const buildExpiredState = () => ({
  phase: 'signedOut',
  notice: t('Sign in again. Your work is safe on this phone.'),
});

// Only the phone that signed a document can make its original PDF.
const sendEverything = async workspace => {
  await keepUnrenderedPdfs(workspace);
  await workspace.sync.handIn();
  if ((await workspace.replica.media.inState('unrendered')).length > 0) {
    throw new Error(
      t(
        'A signed document’s PDF could not be made. Free some space and try again.',
      ),
    );
  }
};

// Moves between the phases 'starting', 'signedOut', 'signedIn', 'noOrg' and
// 'failed', and tells `onChange` of each as
// `{ phase, workspace, notice, canRetry, isHandingIn }`.
export const createSessionControl = (device, onChange) => {
  const inTurn = createTurns();
  let workspace = null;
  let phase = 'starting';

  const announce = state => {
    phase = state.phase;
    onChange(state);
  };

  // Screens are taken down before the database that they read.
  const leave = async state => {
    const closing = workspace;
    workspace = null;
    announce(state);
    await closing?.close();
  };

  const handIn = async session => {
    await leave({ phase: 'noOrg', isHandingIn: true });
    const removed = await openWorkspace({ device, session });
    try {
      await sendEverything(removed);
    } catch (error) {
      await removed.close();
      // The token has expired, or its user was invited back.
      if (error.status === 401) {
        await forgetSession(device);
        announce(buildExpiredState());
      } else {
        const notice = t('Your unsent work is still on this phone. {reason}', {
          reason: error.message,
        });
        announce({ phase: 'noOrg', notice, canRetry: true });
      }
      return;
    }
    await removed.erase();
    await forgetIdentity(device, session);
    await forgetSession(device);
    announce({
      phase: 'noOrg',
      notice: t(
        'You were removed from the crew. Any unsent work has gone to your carrier’s admin, and this phone no longer holds your shipments.',
      ),
    });
  };

  const loseAccess = async (session, error) => {
    if (error.body?.removed) {
      await saveSession(device, { ...session, removed: true });
      await handIn(session);
      return;
    }
    await forgetSession(device);
    await leave(
      error.code === 'no_org' ? { phase: 'noOrg' } : buildExpiredState(),
    );
  };

  const step = task =>
    inTurn(task).catch(error =>
      announce({ phase: 'failed', notice: error.message, canRetry: true }),
    );

  const enter = async (session, { isSignIn } = {}) => {
    if (session.removed) {
      await handIn(session);
      return;
    }
    await leave({ phase: 'starting' });
    const opened = await openWorkspace({
      device,
      session,
      onAccessLost: error =>
        step(() => workspace === opened && loseAccess(session, error)),
    });
    workspace = opened;
    if (isSignIn) {
      // Only the crew knows the password, so the phone is back in their hands.
      await releaseSigningLock(opened);
    }
    opened.sync.start();
    announce({ phase: 'signedIn', workspace });
  };

  const finishAttempt = async (attempt, link) => {
    await leave({ phase: 'starting' });
    let session;
    try {
      session = await finishSignIn(device, attempt, link);
    } catch (error) {
      announce(
        error.code === 'no_org'
          ? { phase: 'noOrg' }
          : { phase: 'signedOut', notice: error.message },
      );
      return;
    }
    await saveSession(device, session);
    sendSignOuts(device);
    await enter(session, { isSignIn: true });
  };

  return {
    // Needs no network: the keystore holds who is signed in.
    resume: () =>
      step(async () => {
        sendSignOuts(device);
        const session = await readSession(device);
        await (session ? enter(session) : leave({ phase: 'signedOut' }));
      }),

    // Any app can open the link, so one with another `state` changes nothing.
    followLink: link =>
      step(async () => {
        const attempt = await readAttempt(device);
        if (attempt && attempt.state === link.state) {
          await finishAttempt(attempt, link);
        } else if (attempt && phase === 'signedOut') {
          const notice = t('That sign-in page was out of date. Sign in again.');
          announce({ phase, notice });
        }
      }),

    // Unsent work stays in the user's database for their next sign-in.
    signOut: () =>
      step(async () => {
        const session = await readSession(device);
        if (session && !session.removed) {
          await queueSignOut(device, session);
        }
        await forgetSession(device);
        await forgetEmail(device);
        sendSignOuts(device);
        await leave({ phase: 'signedOut' });
      }),

    stop: () => step(() => workspace?.close()),
  };
};
