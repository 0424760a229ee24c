import { isAdmin } from '../roles.js';
import { ruleError } from '../errors/index.js';

export const activeCrew = directory =>
  directory
    .all('crew')
    .filter(member => !member.removed)
    .sort((a, b) => a.name.localeCompare(b.name));

// Applies only the ticks that changed since the form opened, so that an
// assignment that has arrived meanwhile stands.
export const assignmentEdits = ({ shipment }, user, before, after) => {
  if (!isAdmin(user)) {
    throw ruleError('only_admin_assigns');
  }
  const kept = shipment.assignedUserIds.filter(
    id => after.includes(id) || !before.includes(id),
  );
  const added = after.filter(id => !before.includes(id) && !kept.includes(id));
  const fields = { assignedUserIds: [...kept, ...added] };
  return [{ type: 'shipments', id: shipment.id, fields }];
};
