import { buildDeclarationEdits } from '../../domain/documents/declaredValues.js';
import { isAnyItemAwaitingPickup } from '../../domain/custody/index.js';
import { withAuthor, withRemark } from '../../domain/documents/remarks.js';
import {
  chooseReadingLanguage,
  chooseRequest,
  describeChangedParts,
  findReader,
  startingState,
  findTurn,
} from '../../domain/documents/signingState.js';
import { RuleError } from '../../domain/errors/index.js';
import { isSurelyAlone } from '../../domain/passing/crewOnJob.js';
import { createTurns } from '../../domain/turns.js';
import { preparePdfs } from './pdfAssets.js';
import {
  briefCrew,
  finishSitting,
  freezeSitting,
  requireUnchanged,
  signable,
  buildSigning,
  startSitting,
} from './signing.js';
import { holdSigningLock, releaseSigningLock } from './signingLock.js';
import {
  abandonSitting,
  gatherRemarks,
  keepSitting,
  PROGRESS,
  readKeptSitting,
  refreezeSitting,
} from './sittingInProgress.js';

// Stands in until the crew has said who did not sign, and why.
const SOME_REFUSAL = { reason: 'refused' };

const UNSIGNED = { signings: [], entry: null, problem: null };

// Takes a sitting through its steps: briefing (the crew alone), review, sign and
// signed, or refusal, or halted when it cannot go on. Steps take turns, so a
// sync that arrives in the middle of one is looked at after it.
export const createSigningFlow = (workspace, target) => {
  const { shipmentId, isLocked = false } = target;
  const recordsRefusal = target.purpose === 'refusal';
  const inTurn = createTurns();
  let state = { ...startingState, isLocked, request: chooseRequest(target) };

  const show = changes => {
    state = { ...state, ...changes };
    workspace.changes.announce();
  };

  // Nothing is shown as done before it is stored.
  const keep = async changes => {
    await keepSitting(workspace, shipmentId, { ...state, ...changes });
    show(changes);
  };

  const haltOnRule = async task => {
    try {
      await task();
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      show({ ...UNSIGNED, step: 'halted', problem: error });
    }
  };

  const showSitting = async (sitting, changes) => {
    const { job, options } = await signable(workspace, shipmentId);
    await keep({
      ...UNSIGNED,
      ...gatherRemarks(job, options.snapshots, sitting.parties, state),
      sitting,
      ...changes,
    });
  };

  const review = async (sitting, changes) => {
    await holdSigningLock(workspace, { ...target, isLocked: true });
    await showSitting(sitting, { step: 'review', isLocked: true, ...changes });
    preparePdfs(workspace, sitting);
  };

  const brief = (wanted, { maySkip } = {}) =>
    haltOnRule(async () => {
      const offersPickup =
        wanted.purpose.startsWith('inventory') &&
        isAnyItemAwaitingPickup(await workspace.loadJob(shipmentId));
      const request =
        wanted.purpose === 'inventoryAndPickup' && !offersPickup
          ? { ...wanted, purpose: 'inventory' }
          : wanted;
      const { draft, crew, warnings } = await briefCrew(
        workspace,
        shipmentId,
        request,
      );
      const isAlone = !crew || isSurelyAlone(crew);
      if (maySkip && isAlone && warnings.length === 0 && !offersPickup) {
        return review(draft, { request });
      }
      await abandonSitting(workspace, shipmentId, { ...state, request });
      const briefing = {
        request,
        crew,
        warnings,
        offersPickup,
        sitting: draft,
      };
      return show({ ...UNSIGNED, ...briefing, step: 'briefing' });
    });

  // Reads the paperwork afresh. `findNews` says what is different about it.
  const startOver = (findChangedParts = () => null) =>
    haltOnRule(async () => {
      const sitting = await startSitting(workspace, shipmentId, {
        ...state.request,
        colleagues: state.sitting?.request.colleagues,
        refusal: recordsRefusal ? SOME_REFUSAL : null,
      });
      const changedParts = findChangedParts(sitting);
      const isRefusing =
        state.step === 'refusal' ||
        (changedParts && state.sitting?.request.refusal);
      return recordsRefusal || isRefusing
        ? showSitting(sitting, {
            step: 'refusal',
            stepBefore: 'review',
            changedParts,
          })
        : review(sitting, { changedParts });
    });

  const startOverChanged = () =>
    startOver(sitting => describeChangedParts(state, sitting));

  const orStartOver = async task => {
    try {
      await task();
    } catch (error) {
      if (error.code !== 'content_changed') {
        throw error;
      }
      await startOverChanged();
    }
  };

  const check = () =>
    orStartOver(() => requireUnchanged(workspace, shipmentId, state.sitting));

  const freeze = ({ remarks = state.remarks, ...added }) =>
    orStartOver(async () => {
      const sitting = await freezeSitting(
        workspace,
        shipmentId,
        state.sitting,
        { remarks, ...added },
      );
      await keep({
        ...UNSIGNED,
        step: 'sign',
        sitting,
        remarks,
        changedParts: null,
      });
    });

  const open = () =>
    haltOnRule(async () => {
      const kept = await readKeptSitting(workspace, shipmentId, state.request);
      // A refusal that the crew began alone is never resumed for a signer.
      const isOwn = kept?.basis && kept.isLocked !== recordsRefusal;
      const restored = PROGRESS.filter(
        name => kept?.[name] !== undefined && name !== 'isLocked',
      ).map(name => [name, kept[name]]);
      const request = chooseRequest(target, kept?.request, isOwn);
      show({ ...Object.fromEntries(restored), request });
      if (!isOwn) {
        return recordsRefusal || state.isLocked
          ? startOver()
          : brief(request, { maySkip: true });
      }
      if (kept.isLocked) {
        await holdSigningLock(workspace, { ...target, isLocked: true });
        show({ isLocked: true });
      }
      if (!kept.hashes) {
        return startOver();
      }
      const sitting = await refreezeSitting(workspace, shipmentId, kept);
      return sitting ? show({ step: 'sign', sitting }) : startOverChanged();
    });

  const follow = {
    opening: open,
    briefing: () => brief(state.request),
    halted: () => (state.isLocked ? startOverChanged() : open()),
    signed: () => {},
  };

  const steps = {
    // Called at the start, and whenever the shipment has changed.
    followJob: async () => {
      try {
        await (follow[state.step] ?? check)();
      } catch (error) {
        show({ step: 'halted', problem: error });
      }
    },

    amendRequest: changes => brief({ ...state.request, ...changes }),
    beginReview: () => review(state.sitting),
    beginSigning: () => freeze({}),
    beginRefusal: () => show({ step: 'refusal', stepBefore: state.step }),
    noteRefusal: refusalEntry => keep({ refusalEntry }),
    cancelRefusal: () => {
      show({ step: state.stepBefore ?? 'review' });
      return state.sitting.request.refusal && startOver();
    },
    recordRefusal: refusal => freeze({ refusal }),

    chooseLanguage: language =>
      keep({
        languages: {
          ...state.languages,
          [findReader(state)?.side ?? 'review']: language,
        },
      }),

    // A remark changes the text, so whoever has signed must sign again.
    remark: async (written, agent = state.agent) => {
      const { shipment } = await workspace.loadJob(shipmentId);
      const {
        author,
        itemId = null,
        text,
      } = withAuthor(shipment, written, state.sitting.parties);
      const remark = { author, itemId, text: text.trim() };
      const remarks = withRemark(state.remarks, remark);
      if (state.step === 'sign') {
        await freeze({ remarks });
      }
      await keep({ remarks, agent });
    },

    // The signer's own change is no news to them, but a colleague's still is.
    declareValue: async (itemId, typed) => {
      const edits = buildDeclarationEdits(itemId, typed);
      await check();
      await workspace.save(shipmentId, () => edits);
      await startOver(sitting => describeChangedParts(state, sitting, itemId));
    },

    noteEntry: async (turn, entry) => {
      if (state.step === 'sign' && turn === findTurn(state)) {
        await keep({ entry });
      }
    },

    accept: (turn, { isAgent, relation, ...entry }, gps) =>
      orStartOver(async () => {
        if (state.step !== 'sign' || turn !== findTurn(state)) {
          return;
        }
        const { sitting } = state;
        const signing = {
          ...entry,
          ...(isAgent && { relation }),
          language: chooseReadingLanguage(state),
        };
        const signings = [
          ...state.signings,
          buildSigning(workspace, signing, gps),
        ];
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
        const lastLanguage = signing.language;
        show({ step: 'signed', isLocked: false, documents, lastLanguage });
      }),

    stop: async () => {
      await releaseSigningLock(workspace);
      await abandonSitting(workspace, shipmentId, state);
    },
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
