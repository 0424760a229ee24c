import { id } from '../../records/fields.js';
import { count, damages, mark, photos, shape, texts } from '../schemaParts.js';

// The one part of version 1 that version 2's schema does not accept as it is.
export const version1Line = shape(
  { id, ...texts('tag', 'name', 'room') },
  {
    ...texts('formerTags', 'contents', 'makeModel', 'serial', 'part', 'notes'),
    quantity: count,
    ownerPacked: mark,
    carton: mark,
    highValue: mark,
    damages,
    photos,
  },
);
