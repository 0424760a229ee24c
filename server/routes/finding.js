import * as v from 'valibot';
import { limits } from '../../src/domain/limits.js';
import { text } from '../../src/domain/records/fields.js';
import { pullCurrent, pullOrder, searchItems } from '../services/finding.js';
import { byId, record, recordLists } from './replies.js';

const records = v.object({
  epoch: v.string(),
  serverTime: v.number(),
  ...recordLists,
});

export const findingRoutes = [
  {
    method: 'GET',
    url: '/sync/current',
    summary:
      'The crew, the caller’s unfinished jobs and those of the days around today',
    access: 'member',
    replies: records,
    handle: ({ backend, user }) => pullCurrent(backend, user),
  },
  {
    method: 'GET',
    url: '/sync/shipments/:id',
    summary: 'One shipment’s header, with its notes',
    access: 'member',
    params: byId,
    replies: records,
    handle: ({ backend, user, params }) => pullOrder(backend, user, params.id),
  },
  {
    method: 'GET',
    url: '/items',
    summary:
      'The items with a serial number or barcode, or with a sticker’s lot and number',
    access: 'member',
    query: v.object({ q: text(limits.barcode) }),
    replies: v.object({
      found: v.array(
        v.object({ item: record, colour: v.nullable(v.string()) }),
      ),
    }),
    handle: ({ backend, user, query }) => searchItems(backend, user, query.q),
  },
];
