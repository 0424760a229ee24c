export { custodyChain, itemStatuses, signedHandOffs } from './chain.js';
export {
  checklistOf,
  isFound,
  isNewlyShort,
  reconcile,
  signingBlock,
} from './checklist.js';
export {
  addExtra,
  checkItem,
  markRestPresent,
  matchCandidates,
  matchExtra,
  removeExtra,
  removeFinding,
  saveFinding,
  uncheckItem,
} from './checks.js';
export { checkOffGrid } from './grid.js';
export {
  cancelHandOff,
  currentHandOff,
  eventNames,
  handOffName,
  hasShortages,
  openEvents,
  startFoundLater,
  startHandOff,
} from './handOffs.js';
export { chainOfCustody, itemTimeline, missingPieceFacts } from './history.js';
export { custodianOf, partyName, receiverKinds } from './parties.js';
export { factsOf, laterStatus, statuses, summarise } from './summary.js';
