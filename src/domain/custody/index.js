export { listCarryOvers } from './carryOver.js';
export { signedHandOffs } from './chain.js';
export { buildChecklist, signingBlock } from './checklist.js';
export {
  checkItem,
  findingEdits,
  markRestPresent,
  markRestStaying,
  uncheckItem,
} from './checks.js';
export { addExtra, matchExtra, removeExtra } from './extraEdits.js';
export {
  cancelHandOff,
  currentHandOff,
  eventNames,
  handOffName,
  listOpenHandOffs,
} from './handOffs.js';
export {
  chainOfCustody,
  itemTimeline,
  describeMissingItem,
} from './history.js';
export { listCustodyLabels } from './labels.js';
export { listLateFindings, listUnsignedLateFindings } from './lateFindings.js';
export { partyName, receiverKinds } from './parties.js';
export { openEvents, startHandOff } from './starting.js';
export { gatherSummaryFacts, itemStatuses, summarise } from './summary.js';
export {
  describeItemCustody,
  describeWhereabouts,
  hasItemMoved,
  isAnyItemAwaitingPickup,
  listHolders,
} from './whereabouts.js';
