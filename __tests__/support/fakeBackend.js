import { AxiosError } from 'axios';
import { newId } from '../../src/domain/ids.js';
import { putServerRecord } from '../../src/domain/merge/index.js';
import {
  RuleError,
  httpBody,
  httpStatus,
  noOrganisation,
  ruleError,
} from '../../src/domain/errors/index.js';
import { pause } from '../../src/domain/pace.js';
import { handInRoutes, memberRoutes, openRoutes } from './fakeBackendRoutes.js';
import { createFakeStore } from './fakeBackendStore.js';

import { readBodyText } from './requestBody.js';

const SERVER_URL = 'https://fake.invalid';

const cannedErrors = {
  401: { code: 'unauthorized', message: 'Sign in to continue' },
  403: { code: 'no_org', message: 'Ask your carrier for access' },
  409: { code: 'conflict', message: 'A signed record wins' },
  500: { code: 'server', message: 'The server failed. Try again.' },
};

const requestOf = ({ method, url, params = {}, data, headers }) => {
  const [, resource, id] =
    /\/(photos|documents|shipments)\/([^/]+)/.exec(url) ?? [];
  const path = id ? url.replace(`/${resource}/${id}`, `/${resource}/:id`) : url;
  return {
    route: `${method.toUpperCase()} ${path}`,
    id,
    query: Object.fromEntries(
      Object.entries(params)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => [name, String(value)]),
    ),
    body:
      // A benchmark runs without Node's FormData.
      globalThis.FormData && data instanceof FormData
        ? data
        : JSON.parse(readBodyText({ data }) || 'null'),
    token: headers.Authorization?.replace('Bearer ', ''),
  };
};

const onTheWire = (body = '') => {
  if (Buffer.isBuffer(body)) {
    return new Uint8Array(body).buffer;
  }
  return typeof body === 'string' ? body : JSON.stringify(body);
};

// The backend's endpoints for phones, in memory, as an axios adapter. It has
// the set-up methods of `startRealBackend`, and can be made to misbehave.
export const createFakeBackend = ({ now = Date.now, pageSize } = {}) => {
  const sessions = new Map();
  const redirects = new Map();
  const server = { epoch: newId(), now, pageSize, sessions, redirects };
  const stores = new Map();
  const users = new Map();
  const requests = [];
  const faults = { delayMs: 0, offline: false, failure: null };

  const dispatch = request => {
    const { route } = request;
    if (openRoutes[route]) {
      return openRoutes[route]({ ...request, server });
    }
    const user = sessions.get(request.token);
    if (!user) {
      throw ruleError('signed_out');
    }
    if (!user.orgId || (user.removed && !handInRoutes[route])) {
      throw noOrganisation(user);
    }
    const handle = handInRoutes[route] ?? memberRoutes[route];
    if (!handle) {
      throw ruleError('address_not_found');
    }
    return handle({ ...request, server, user, store: stores.get(user.orgId) });
  };

  const answer = async request => {
    const { failure } = faults;
    if (
      failure?.times > 0 &&
      (failure.route ?? request.route) === request.route
    ) {
      failure.times -= 1;
      return [failure.status, failure.body ?? cannedErrors[failure.status]];
    }
    try {
      return [200, await dispatch(request)];
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      return [httpStatus(error), httpBody(error)];
    }
  };

  const adapter = async config => {
    if (faults.delayMs > 0) {
      await pause(faults.delayMs);
    }
    if (faults.offline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = requestOf(config);
    requests.push(request);
    const [status, body] = await answer(request);
    const response = { status, data: onTheWire(body), headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, {}, response);
    }
    return response;
  };

  const publish = (orgId, edit) =>
    stores.get(orgId)?.transact(ledger =>
      putServerRecord(ledger, edit, {
        updatedAt: new Date(now()).toISOString(),
        user: { id: null, orgId },
      }),
    );

  const publishMember = ({ id, orgId, name, role, removed }) =>
    publish(orgId, { type: 'crew', id, fields: { name, role, removed } });

  const userWith = email =>
    [...users.values()].find(user => user.email === email);

  const newToken = ({ id }) => {
    const token = newId();
    sessions.set(token, users.get(id));
    return token;
  };

  return {
    serverUrl: SERVER_URL,
    adapter,
    requests,
    storeOf: orgId => stores.get(orgId),
    newToken,

    async addOrganisation({ name = 'Alder Van Lines', dotNumber = null } = {}) {
      const id = newId();
      stores.set(id, createFakeStore(now));
      const fields = { name, dotNumber };
      await publish(id, { type: 'organisations', id, fields });
      return stores.get(id).get('organisations', id);
    },
    async addUser({
      orgId,
      role = 'packer',
      name = `Test ${role}`,
      email = `${role}-${newId()}@example.com`,
    }) {
      const user = { id: newId(), orgId, name, role, email };
      users.set(user.id, { ...user, removed: false });
      await publishMember(users.get(user.id));
      return { ...user, token: newToken(user) };
    },
    async addLoads(orgId, loads) {
      const blank = { origin: '', destination: '', pickupDate: null };
      for (const { driverEmail, ...load } of loads) {
        const driverUserId = userWith(driverEmail)?.id ?? null;
        stores.get(orgId).loads.push({ ...blank, ...load, driverUserId });
      }
    },
    removeUser: ({ id }) =>
      publishMember(Object.assign(users.get(id), { removed: true })),
    async revokeTokens({ id }) {
      sessions.forEach(
        (user, token) => user.id === id && sessions.delete(token),
      );
    },
    async completeSignIn(path) {
      const { email, redirectUri, state, codeChallenge } = Object.fromEntries(
        new URLSearchParams(path.split('?')[1]),
      );
      if (!userWith(email)) {
        return undefined;
      }
      const token = newId();
      redirects.set(`${token} ${codeChallenge}`, userWith(email));
      return `${redirectUri}?token=${token}&state=${state}`;
    },
    stop: async () => {},

    setDelay: delayMs => Object.assign(faults, { delayMs }),
    setOffline: offline => Object.assign(faults, { offline }),
    // `route` is written like 'POST /photos'. Without it, every call fails.
    failWith: (status, { route, body, times = Infinity } = {}) =>
      Object.assign(faults, { failure: { status, route, body, times } }),
    recover: () =>
      Object.assign(faults, { delayMs: 0, offline: false, failure: null }),
  };
};
