import { noOrganisation, refusal } from '../../src/domain/merge/index.js';
import { isAdmin } from '../../src/domain/roles.js';
import { authenticateKey } from '../services/keys.js';
import { authenticate } from '../services/tokens.js';

export const bearerOf = request =>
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

const only = (identify, isAllowed, message) => async (backend, token) => {
  const user = await identify(backend, token);
  if (!isAllowed(user)) {
    throw refusal('forbidden', message);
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
    identify: only(
      formerOrPresent,
      user => user.removed,
      'Only a removed user hands work in',
    ),
  },
  admin: {
    who: 'An admin',
    identify: only(member, isAdmin, 'Only an admin may do this'),
  },
  key: { who: 'An organisation key', identify: authenticateKey },
};
