import { applyEdit, changedFields } from '../../src/domain/records/edits.js';
import { createRecordSet } from '../../src/domain/records/recordSet.js';
import { isContentType } from '../../src/domain/records/types.js';

export const ana = { id: 'ana', orgId: 'org', name: 'Ana', role: 'packer' };
export const ben = { id: 'ben', orgId: 'org', name: 'Ben', role: 'packer' };

let tick = 0;

// A job with no database, whose `apply` checks edits as a save does. Jobs
// that share a directory share its rolls.
export const memoryJob = (id = 'job', directory = createRecordSet()) => {
  const contents = createRecordSet();
  directory.put('shipments', { id, status: 'inventorying', rooms: [] });

  const apply = (edits, user = ana) => {
    const updatedAt = new Date((tick += 1)).toISOString();
    for (const edit of edits) {
      const set = isContentType(edit.type) ? contents : directory;
      const record = set.get(edit.type, edit.id);
      const fields = changedFields(record, edit);
      set.put(
        edit.type,
        applyEdit(record, { id: edit.id, fields }, { updatedAt, user }),
      );
    }
  };

  return {
    get shipment() {
      return directory.get('shipments', id);
    },
    directory,
    contents,
    apply,
    addItem: (tag, fields) => {
      const itemId = `item-${(tick += 1)}`;
      const base = { shipmentId: id, name: 'Sofa', room: 'Den', ...tag };
      apply([{ type: 'items', id: itemId, fields: { ...base, ...fields } }]);
      return contents.get('items', itemId);
    },
  };
};
