import { derivedId } from '../ids.js';

// Two phones can each sign one open hand-off, perhaps for different items. Both
// count, so the one that arrives second is kept as a record of its own. Null
// for a crew's report, and for a sitting of version 0.2.0: the first stands.
export const buildTwinHandOff = ({ type, id, fields }) =>
  fields.sittingId && fields.state === 'signed'
    ? {
        type,
        id: derivedId('handOff', id, fields.sittingId),
        fields: { ...fields, twinOf: id },
      }
    : null;
