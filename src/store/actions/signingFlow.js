import { sumOf } from '../../domain/collections.js';
import { openEvents } from '../../domain/custody/index.js';
import { limits } from '../../domain/limits.js';
import { RuleError, ruleError } from '../../domain/errors/index.js';
import { createTurns } from '../../domain/turns.js';
import {
  briefCrew,
  countAbsentPhotos,
  finishSitting,
  freezeSitting,
  requireUnchanged,
  signingOf,
  startSitting,
} from './signing.js';
import {
  abandonSitting,
  keepSitting,
  readKeptSitting,
  refreezeSitting,
} from './sittingInProgress.js';

// Keeps a sitting in progress well inside one database row.
const MOST_REMARK_CHARACTERS = 200000;

const CHANGED =
  'The paperwork changed after it was reviewed. Please review it again. Earlier signatures no longer count.';

// Stands in until the crew has said who did not sign, and why.
const SOME_REFUSAL = { side: 'giving', reason: 'refused' };

const startingState = {
  step: 'opening',
  isLocked: false,
  remarks: [],
  signings: [],
  warnings: [],
};

const requestOf = ({ purpose, handOffId }) =>
  handOffId
    ? { purpose: 'handOff', handOffId }
    : { purpose: purpose === 'exceptions' ? 'changes' : 'inventory' };

// Names one party's turn at one frozen text.
export const turnOf = ({ sitting, signings }) =>
  `${sitting.id}/${signings.length}`;

const withRemark = (remarks, remark) => {
  const others = remarks.filter(
    ({ side, itemId }) => side !== remark.side || itemId !== remark.itemId,
  );
  const all = remark.text === '' ? others : [...others, remark];
  if (remark.text.length > limits.note) {
    throw ruleError('remark_too_long', { count: limits.note });
  }
  const length = sumOf(all, one => one.text.length);
  if (length > MOST_REMARK_CHARACTERS) {
    throw ruleError('remarks_too_long', { count: MOST_REMARK_CHARACTERS });
  }
  return all;
};

// Takes a sitting through its steps: briefing (the crew alone), review, sign and
// signed, or refusal, or halted when it cannot go on. Steps take turns, so a
// sync that arrives in the middle of one is looked at after it.
export const createSigningFlow = (workspace, target) => {
  const { shipmentId } = target;
  const recordsRefusal = target.purpose === 'refusal';
  const inTurn = createTurns();
  let state = { ...startingState, request: requestOf(target) };

  const show = changes => {
    state = { ...state, ...changes };
    workspace.changes.announce();
  };

  // Nothing is shown as done before it is stored.
  const keep = async changes => {
    const next = { ...state, ...changes };
    const { sitting, remarks, signings, entry, isLocked } = next;
    const progress = { remarks, signings, entry, isLocked };
    await keepSitting(workspace, shipmentId, sitting, progress);
    show(changes);
  };

  const unsigned = { signings: [], entry: null, problem: null };

  const haltOnRule = async task => {
    try {
      await task();
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      show({ ...unsigned, step: 'halted', problem: error.message });
    }
  };

  const review = (sitting, notice = null) =>
    keep({ ...unsigned, step: 'review', isLocked: true, sitting, notice });

  const brief = (request, { maySkip } = {}) =>
    haltOnRule(async () => {
      const job = await workspace.loadJob(shipmentId);
      const offersPickup =
        request.purpose.startsWith('inventory') &&
        openEvents(job).includes('pickup');
      const { draft, warnings } = await briefCrew(
        workspace,
        shipmentId,
        request,
      );
      if (maySkip && warnings.length === 0 && !offersPickup) {
        return review(draft, state.notice);
      }
      const briefing = { request, warnings, offersPickup, sitting: draft };
      return show({ ...unsigned, ...briefing, step: 'briefing' });
    });

  const startOver = notice =>
    haltOnRule(async () => {
      const sitting = await startSitting(workspace, shipmentId, {
        ...state.request,
        refusal: recordsRefusal ? SOME_REFUSAL : null,
      });
      return recordsRefusal
        ? keep({ ...unsigned, step: 'refusal', sitting, notice })
        : review(sitting, notice);
    });

  const orStartOver = async task => {
    try {
      await task();
    } catch (error) {
      if (error.code !== 'content_changed') {
        throw error;
      }
      await startOver(CHANGED);
    }
  };

  const signingStep = async sitting => ({
    ...unsigned,
    step: 'sign',
    sitting,
    notice: null,
    absentPhotos: await countAbsentPhotos(workspace, sitting),
  });

  const freeze = ({ remarks = state.remarks, ...added }) =>
    orStartOver(async () => {
      const sitting = await freezeSitting(
        workspace,
        shipmentId,
        state.sitting,
        { remarks, ...added },
      );
      await keep({ ...(await signingStep(sitting)), remarks });
    });

  const resume = async kept => {
    const sitting = await refreezeSitting(workspace, shipmentId, kept);
    if (sitting) {
      const { signings, entry, isLocked } = kept;
      const request = { ...state.request, purpose: kept.request.purpose };
      const step = await signingStep(sitting);
      show({ ...step, request, signings, entry, isLocked });
    } else {
      show({ notice: CHANGED });
    }
    return sitting !== null;
  };

  const open = () =>
    haltOnRule(async () => {
      const kept = await readKeptSitting(workspace, shipmentId, state.request);
      show({ remarks: kept?.remarks ?? [] });
      // A refusal that the crew began alone is never resumed for a signer.
      const isResumable = kept?.hashes && kept.isLocked !== recordsRefusal;
      if (!(isResumable && (await resume(kept)))) {
        await (recordsRefusal
          ? startOver(state.notice)
          : brief(state.request, { maySkip: true }));
      }
    });

  const follow = {
    opening: open,
    briefing: () => brief(state.request),
    halted: () => (state.isLocked ? startOver(CHANGED) : open()),
    signed: () => {},
  };

  const steps = {
    // Called at the start, and whenever the shipment has changed.
    followJob: async () => {
      const check = () =>
        orStartOver(() =>
          requireUnchanged(workspace, shipmentId, state.sitting),
        );
      try {
        await (follow[state.step] ?? check)();
      } catch (error) {
        show({ step: 'halted', problem: error.message });
      }
    },

    choosePurpose: purpose => brief({ purpose }),
    beginReview: () => review(state.sitting, state.notice),
    beginSigning: () => freeze({}),
    beginRefusal: () => show({ step: 'refusal', stepBefore: state.step }),
    cancelRefusal: () =>
      state.sitting.request.refusal
        ? startOver(null)
        : show({ step: state.stepBefore }),
    recordRefusal: refusal => freeze({ refusal }),

    // A remark changes the text, so whoever has signed must sign again.
    remark: async ({ side, itemId = null, text }) => {
      const remark = { side, itemId, text: text.trim() };
      const remarks = withRemark(state.remarks, remark);
      if (state.step === 'sign') {
        await freeze({ remarks });
      }
      if (state.remarks !== remarks) {
        await keep({ remarks });
      }
    },

    noteEntry: async (turn, entry) => {
      if (state.step === 'sign' && turn === turnOf(state)) {
        await keep({ entry });
      }
    },

    accept: (turn, entry, gps) =>
      orStartOver(async () => {
        if (state.step !== 'sign' || turn !== turnOf(state)) {
          return;
        }
        const { sitting } = state;
        const signings = [...state.signings, signingOf(workspace, entry, gps)];
        if (signings.length < sitting.signers.length) {
          await keep({ signings, entry: null });
          return;
        }
        const documents = await finishSitting(
          workspace,
          shipmentId,
          sitting,
          signings,
        );
        show({ step: 'signed', isLocked: false, documents });
      }),

    stop: () =>
      abandonSitting(workspace, shipmentId, state.request, state.remarks),
  };

  return {
    ...Object.fromEntries(
      Object.entries(steps).map(([name, step]) => [
        name,
        (...args) => inTurn(() => step(...args)),
      ]),
    ),
    read: () => state,
  };
};
