import { capitalised } from './strings.js';

export const roles = ['packer', 'driver', 'admin'];

export const isAdmin = user => user.role === 'admin';

export const canManageRolls = user => user.role !== 'packer';

export const roleName = capitalised;
