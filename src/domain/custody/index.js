export { itemStatuses, signedHandOffs } from './chain.js';
export { checklistOf, reconcile, signingBlock } from './checklist.js';
export {
  findingEdits,
  markLine,
  markRestPresent,
  unmarkLine,
} from './checks.js';
export {
  addExtra,
  matchCandidates,
  matchExtra,
  removeExtra,
} from './extraEdits.js';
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
export { isFound, isNewlyShort } from './line.js';
export { custodianOf, partyName, receiverKinds } from './parties.js';
export { factsOf, summarise } from './summary.js';
