import { adminRoutes } from './admin.js';
import { authRoutes } from './auth.js';
import { findingRoutes } from './finding.js';
import { importRoutes } from './imports.js';
import { customerCopyRoutes } from './customerCopy.js';
import { loadRoutes } from './loads.js';
import { mediaRoutes } from './media.js';
import { officeRoutes } from './office.js';
import { operationRoutes } from './operations.js';
import { passingRoutes } from './passing.js';
import { syncRoutes } from './sync.js';

export const routes = [
  ...authRoutes,
  ...syncRoutes,
  ...passingRoutes,
  ...findingRoutes,
  ...mediaRoutes,
  ...customerCopyRoutes,
  ...loadRoutes,
  ...adminRoutes,
  ...importRoutes,
  ...officeRoutes,
  ...operationRoutes,
];
