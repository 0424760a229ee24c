import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import * as v from 'valibot';
import { limits } from '../../src/domain/limits.js';
import { snapshotKey } from '../../src/domain/merge/index.js';
import { hexHash, id } from '../../src/domain/records/fields.js';
import { getDocument, savePdf } from '../services/documents.js';
import { photoPath, savePhoto } from '../services/photos.js';
import { byId } from './replies.js';

const sendFile = async (reply, type, path) => {
  const { size } = await stat(path);
  return reply
    .type(type)
    .header('content-length', size)
    .send(createReadStream(path));
};

export const mediaRoutes = [
  {
    method: 'POST',
    url: '/photos',
    summary: 'Upload a JPEG, before or after its record. Safe to repeat.',
    access: 'uploader',
    upload: {
      fields: v.object(
        { id, hash: v.optional(hexHash) },
        'Send this field before the file',
      ),
      maxBytes: limits.photoBytes,
    },
    replies: v.object({ remoteKey: v.string() }),
    handle: async ({ backend, user, body }) =>
      savePhoto(backend, user, { ...body, bytes: await buffer(body.chunks) }),
  },
  {
    method: 'GET',
    url: '/photos/:id',
    summary: 'A photo; 404 until its bytes are here',
    access: 'member',
    params: byId,
    produces: 'image/jpeg',
    handle: async ({ backend, user, params, reply }) =>
      sendFile(
        reply,
        'image/jpeg',
        await photoPath(backend, user.orgId, params.id),
      ),
  },
  {
    method: 'GET',
    url: '/documents/:id/snapshot',
    summary: 'The exact text that was signed',
    access: 'member',
    params: byId,
    produces: 'application/json',
    handle: async ({ backend, user: { orgId }, params, reply }) => {
      const { contentHash } = await getDocument(backend, orgId, params.id);
      const path = backend.media.pathOf(orgId, snapshotKey(contentHash));
      return sendFile(reply, 'application/json; charset=utf-8', path);
    },
  },
  {
    method: 'POST',
    url: '/documents/:id/pdf',
    summary: 'Upload the signing phone’s PDF, once',
    access: 'uploader',
    params: byId,
    upload: {
      fields: v.object({ hash: hexHash }, 'Send this field before the file'),
      maxBytes: limits.pdfBytes,
    },
    replies: v.object({ pdfKey: v.string() }),
    handle: ({ backend, user, params, body }) =>
      savePdf(backend, user, { ...body, id: params.id }),
  },
  {
    method: 'GET',
    url: '/documents/:id/pdf',
    summary: 'The signed PDF, or until it arrives a reprint (X-Reprint: true)',
    access: 'member',
    params: byId,
    produces: 'application/pdf',
    handle: async ({ backend, user: { orgId }, params, reply }) => {
      const document = await getDocument(backend, orgId, params.id);
      if (document.pdfKey) {
        const path = backend.media.pathOf(orgId, document.pdfKey);
        return sendFile(reply, 'application/pdf', path);
      }
      const reprint = await backend.workers.run('reprint', document);
      return reply
        .type('application/pdf')
        .header('x-reprint', 'true')
        .send(reprint);
    },
  },
];
