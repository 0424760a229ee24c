// To settle a clash, a roll is replaced on one job by a roll with the same
// numbers and another prefix. Changing the roll itself would relabel its earlier
// jobs, and a packer may not edit a colleague's roll.

export const findReplacement = (directory, rollId, shipmentId) =>
  directory
    .where('tagRolls', 'replacesRollId', rollId)
    .filter(roll => roll.replacesOnShipmentId === shipmentId)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1))
    .pop();

// Its holder may have gone on tagging before hearing of the replacement.
const inheritFromReplaced = (directory, roll) => {
  const replaced =
    roll.replacesRollId && directory.get('tagRolls', roll.replacesRollId);
  return replaced && roll.shipmentId === roll.replacesOnShipmentId
    ? {
        ...roll,
        holderUserId: roll.holderUserId ?? replaced.holderUserId,
        nextNo: Math.max(roll.nextNo, replaced.nextNo),
      }
    : roll;
};

// The rolls as a crew sees them: a replacement stands in for its roll.
export const applyReplacements = (directory, rolls) =>
  rolls
    .filter(roll => !findReplacement(directory, roll.id, roll.shipmentId))
    .map(roll => inheritFromReplaced(directory, roll));
