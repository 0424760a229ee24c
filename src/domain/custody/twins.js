import { derivedId } from '../ids.js';

export const nameTwin = (handOffId, sittingId) =>
  derivedId('handOff', handOffId, sittingId);

// Two phones can each sign one open hand-off, perhaps for different items. Both
// count, so the one that arrives second is kept as a record of its own. Null
// for a crew's report, and for a sitting of version 0.2.0: the first stands.
export const buildTwinHandOff = ({ type, id, fields }) =>
  fields.sittingId && fields.state === 'signed'
    ? {
        type,
        id: nameTwin(id, fields.sittingId),
        fields: { ...fields, twinOf: id },
      }
    : null;

// Elsewhere the two sittings may have arrived in the other order. This gives a
// hand-off from there as it belongs here, or null if its sitting is here already.
export const placeHandOff = (records, handOff) => {
  const { sittingId, twinOf } = handOff;
  const first = records.get('handOffs', twinOf ?? handOff.id);
  if (!sittingId || handOff.state !== 'signed' || first?.state !== 'signed') {
    return handOff;
  }
  return first.sittingId === sittingId
    ? null
    : { ...handOff, id: nameTwin(first.id, sittingId), twinOf: first.id };
};

// A signed hand-off takes no edit, so of two copies the signed one stands whole.
export const findSignedHandOff = (type, copies) =>
  type === 'handOffs'
    ? copies.find(({ state }) => state === 'signed')
    : undefined;
