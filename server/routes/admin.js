import * as v from 'valibot';
import {
  keySchema,
  memberSchema,
  organisationSchema,
} from '../../src/domain/accounts/schemas.js';
import { id } from '../../src/domain/records/fields.js';
import {
  changeMember,
  inviteMember,
  listCrew,
  removeMember,
  resetMember,
} from '../services/crew.js';
import {
  acceptHandIn,
  discardHandIn,
  listHandIns,
} from '../services/handIns.js';
import { createKey, listKeys, revokeKey } from '../services/keys.js';
import { updateOrganisation } from '../services/organisations.js';
import { close, join } from '../services/shipments.js';
import { locale } from './locale.js';
import { account, byId, changeResult, listed, record } from './replies.js';

const member = v.object({
  ...account.entries,
  removed: v.boolean(),
  invited: v.boolean(),
  syncedAt: v.nullable(v.string()),
});

const described = v.array(
  v.object({ title: v.string(), details: v.array(v.string()) }),
);

const handedInWork = v.object({
  shipmentId: v.string(),
  number: v.string(),
  customerName: v.string(),
  signed: described,
  changeCount: v.number(),
  changes: described,
});

export const adminRoutes = [
  {
    method: 'PUT',
    url: '/organisation',
    summary: 'Set the carrier’s details',
    body: organisationSchema,
    replies: v.object({ organisation: record }),
    handle: async ({ backend, user, body }) => ({
      organisation: await updateOrganisation(backend, user, body),
    }),
  },
  {
    method: 'POST',
    url: '/shipments/:id/close',
    summary: 'Close a shipment',
    params: byId,
    replies: v.object({ shipment: record }),
    handle: ({ backend, user, params }) => close(backend, user, params.id),
  },
  {
    method: 'POST',
    url: '/shipments/:id/join',
    summary: 'Put a local order, with all its work, under one of the office’s',
    params: byId,
    body: v.object({ into: id }),
    replies: v.object({ shipment: record }),
    handle: ({ backend, user, params, body }) =>
      join(backend, user, { localId: params.id, officeId: body.into }),
  },
  {
    method: 'GET',
    url: '/crew',
    summary: 'The crew, with their e-mail addresses and when each last synced',
    replies: listed('crew', member),
    handle: async ({ backend, user }) => ({
      crew: await listCrew(backend, user.orgId),
    }),
  },
  {
    method: 'POST',
    url: '/crew',
    summary: 'Add a crew member, and get their single-use invite link',
    body: memberSchema,
    replies: v.object({ user: member, inviteUrl: v.string() }),
    handle: ({ backend, user, body }) =>
      inviteMember(backend, user.orgId, body),
  },
  {
    method: 'POST',
    url: '/crew/:id/reset',
    summary: 'Get a link with which a crew member sets a new password',
    params: byId,
    replies: v.object({ inviteUrl: v.string() }),
    handle: ({ backend, user, params }) =>
      resetMember(backend, user.orgId, params.id),
  },
  {
    method: 'PATCH',
    url: '/crew/:id',
    summary: 'Change a crew member’s role, name or e-mail address',
    params: byId,
    body: v.partial(memberSchema),
    replies: v.object({ user: member }),
    handle: ({ backend, user, params, body }) =>
      changeMember(backend, user.orgId, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/crew/:id',
    summary: 'Remove a crew member',
    params: byId,
    replies: v.object({ user: member }),
    handle: ({ backend, user, params }) =>
      removeMember(backend, user.orgId, params.id),
  },
  {
    method: 'GET',
    url: '/hand-ins',
    summary: 'Work that removed users have handed in',
    query: v.object({ locale }),
    replies: listed(
      'handIns',
      v.object({
        id: v.string(),
        userName: v.string(),
        changeCount: v.number(),
        receivedAt: v.string(),
        shipments: v.array(handedInWork),
      }),
    ),
    handle: async ({ backend, user, query }) => ({
      handIns: await listHandIns(backend, user.orgId, query.locale),
    }),
  },
  {
    method: 'POST',
    url: '/hand-ins/:id/accept',
    summary: 'Merge a hand-in',
    params: byId,
    replies: v.object({ accepted: v.number(), refused: v.array(changeResult) }),
    handle: ({ backend, user, params }) =>
      acceptHandIn(backend, user.orgId, params.id),
  },
  {
    method: 'POST',
    url: '/hand-ins/:id/discard',
    summary: 'Set a hand-in aside without merging it',
    params: byId,
    handle: ({ backend, user, params }) =>
      discardHandIn(backend, user.orgId, params.id),
  },
  {
    method: 'GET',
    url: '/keys',
    summary: 'The organisation’s keys for the load app',
    replies: listed(
      'keys',
      v.object({ id: v.string(), name: v.string(), createdAt: v.string() }),
    ),
    handle: async ({ backend, user }) => ({
      keys: await listKeys(backend, user.orgId),
    }),
  },
  {
    method: 'POST',
    url: '/keys',
    summary: 'Make a key, which is shown only once',
    body: keySchema,
    replies: v.object({ id: v.string(), key: v.string() }),
    handle: ({ backend, user, body }) =>
      createKey(backend, user.orgId, body.name),
  },
  {
    method: 'DELETE',
    url: '/keys/:id',
    summary: 'Revoke a key',
    params: byId,
    handle: ({ backend, user, params }) =>
      revokeKey(backend, user.orgId, params.id),
  },
].map(route => ({ ...route, access: 'admin' }));
