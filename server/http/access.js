import { noOrganisation, ruleError } from '../../src/domain/errors/index.js';
import { isAdmin } from '../../src/domain/roles.js';
import { authenticateKey } from '../services/keys.js';
import { authenticate } from '../services/tokens.js';

export const readBearerToken = request =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

const formerOrPresent = async (backend, token) => {
  const user = await authenticate(backend, token);
  if (!user.orgId) {
    throw noOrganisation(user);
  }
  return user;
};

const member = async (backend, token) => {
  const user = await formerOrPresent(backend, token);
  if (user.removed) {
    throw noOrganisation(user);
  }
  return user;
};

const only = (identify, isAllowed, problem) => async (backend, token) => {
  const user = await identify(backend, token);
  if (!isAllowed(user)) {
    throw ruleError(problem);
  }
  return user;
};

// Every route names one of these. `identify` gives the caller, or throws.
export const accessLevels = {
  anyone: { who: 'Anyone', identify: async () => null },
  account: { who: 'Any account', identify: authenticate },
  member: { who: 'Any crew member', identify: member },
  uploader: {
    who: 'Any crew member, or a removed one who is handing work in',
    identify: formerOrPresent,
  },
  removed: {
    who: 'A removed crew member',
    identify: only(formerOrPresent, user => user.removed, 'only_removed_user'),
  },
  admin: {
    who: 'An admin',
    identify: only(member, isAdmin, 'only_admin'),
  },
  key: { who: 'An organisation key', identify: authenticateKey },
};
