import { buildReview, compareReviews } from './review.js';
import { getAppLanguage } from './speaker.js';

// What follows from the state of a sitting on its way to being signed.

export const startingState = {
  step: 'opening',
  remarks: [],
  carriedReportIds: [],
  signings: [],
  warnings: [],
  // By side, and under 'review' for the pages that both parties read.
  languages: {},
  // `{ name, relation }` of whoever stands in for the customer.
  agent: null,
  changedParts: null,
};

// What the Signing screen's parameters ask for. Where they leave it open, the
// crew's earlier choice holds; a sitting under way keeps all of its request.
export const chooseRequest = (target, earlier, isUnderWay) => {
  const { purpose, handOffId, isReplacement = false } = target;
  if (isUnderWay) {
    const { refusal, unseenPhotoIds, ...request } = earlier;
    return request;
  }
  if (handOffId) {
    return {
      purpose: purpose === 'lateFindings' ? purpose : 'handOff',
      handOffId,
    };
  }
  if (purpose === 'exceptions') {
    return { purpose: 'changes' };
  }
  const withPickup = [purpose, earlier?.purpose].includes('inventoryAndPickup');
  return {
    purpose: withPickup ? 'inventoryAndPickup' : 'inventory',
    isReplacement,
  };
};

// Names one party's turn at one frozen text.
export const findTurn = ({ sitting, signings }) =>
  `${sitting.id}/${signings.length}`;

export const findSigner = ({ step, sitting, signings }) =>
  step === 'sign' ? sitting.signers[signings.length] : undefined;

// The signer who holds the phone, also once they have pressed Can't sign.
export const findReader = state =>
  findSigner(
    state.step === 'refusal' ? { ...state, step: state.stepBefore } : state,
  );

// A language chosen at the review is the guest's, not the phone owner's.
export const chooseReadingLanguage = state => {
  const { languages, sitting } = state;
  const reader = findReader(state);
  const isOwner = reader !== undefined && reader.userId === sitting.user.id;
  return (
    languages[reader?.side] ??
    (isOwner ? undefined : languages.review) ??
    getAppLanguage()
  );
};

const unite = (earlier = [], later = []) => [
  ...new Set([...earlier, ...later]),
];

// What has changed under a reader, with what they were told of before:
// `{ entryIds, tags, voidsSignatures }`. A change of their own to `ownItemId`
// adds nothing.
export const describeChangedParts = (state, later, ownItemId) => {
  const { sitting, changedParts, signings } = state;
  const found =
    sitting && compareReviews(buildReview(sitting), buildReview(later));
  if (ownItemId && found.itemIds.every(itemId => itemId === ownItemId)) {
    return changedParts;
  }
  return {
    entryIds: unite(changedParts?.entryIds, found?.entryIds),
    tags: unite(changedParts?.tags, found?.tags),
    voidsSignatures:
      Boolean(changedParts?.voidsSignatures) || signings.length > 0,
  };
};

export const buildBlankEntry = state => {
  const signer = findSigner(state);
  const agent = signer.role === 'customer' ? state.agent : null;
  return {
    signerName: agent?.name ?? signer.name,
    isAgent: Boolean(agent),
    relation: agent?.relation ?? '',
    consent: false,
    strokes: '',
  };
};
