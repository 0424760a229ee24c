// What people saved, and what was on their phones when they did. It is kept
// apart from the merge, so the verdict does not take the merge's word for it.
import { contentTypes } from '../../../src/domain/records/types.js';

// The simulation never writes one text twice, so a text names its save.
const isUniqueText = value => /^Text \d+$/.test(value);

const textFields = ['name', 'notes', 'note', 'destAddress'];

export const createDiary = () => {
  const diary = {
    // `{ shipmentId, type, id }`, and for a value also `{ name, value }`.
    values: [],
    additions: [],
    // Texts that someone changed, having seen them.
    replaced: new Set(),
    // Each order as JSON, as it was on a phone that then changed its destination.
    editedPast: [],
    // By record id, all that was on each deleter's phone, as JSON.
    deletions: new Map(),
    noteValue: value => diary.values.push(value),
  };

  // Gives the function that records the edits, for when they have been saved.
  diary.prepare = (job, edits) => {
    const find = ({ type, id }) =>
      type === 'shipments' ? job.shipment : job.contents?.get(type, id);
    const olds = edits.map(edit => edit.type !== 'sittings' && find(edit));
    const onPhone =
      edits.some(({ fields }) => fields.deleted) &&
      JSON.stringify([
        job.shipment,
        contentTypes.map(type => job.contents.everything(type)),
      ]);
    return shipmentId =>
      edits.forEach(({ type, id, fields }, at) => {
        const old = olds[at];
        if (!old && ['items', 'damages', 'photos', 'checks'].includes(type)) {
          diary.additions.push({ shipmentId, type, id });
        }
        if (fields.deleted) {
          diary.deletions.set(id, [
            ...(diary.deletions.get(id) ?? []),
            onPhone,
          ]);
        }
        if (old && 'destAddress' in fields) {
          diary.editedPast.push(JSON.stringify(old));
        }
        for (const name of textFields) {
          if (name in fields && fields[name] !== old?.[name]) {
            diary.replaced.add(old?.[name]);
            if (isUniqueText(fields[name])) {
              diary.noteValue({
                shipmentId,
                type,
                id,
                name,
                value: fields[name],
              });
            }
          }
        }
      });
  };

  return diary;
};
