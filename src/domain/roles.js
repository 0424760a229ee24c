import { english, t } from './language/index.js';

export const roles = ['packer', 'driver', 'admin'];

export const isAdmin = user => user.role === 'admin';

export const canManageRolls = user => user.role !== 'packer';

export const canDeleteOrder = (user, order) =>
  isAdmin(user) || (order.source !== 'assigned' && order.createdBy === user.id);

export const canUnlinkLoad = (user, shipment) =>
  isAdmin(user) || shipment.loadDriverId === user.id;

const roleNames = {
  packer: english('Packer'),
  driver: english('Driver'),
  admin: english('Admin'),
};

export const roleName = role => t(roleNames[role]);
