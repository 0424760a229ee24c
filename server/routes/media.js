import * as v from 'valibot';
import { ruleError } from '../../src/domain/errors/index.js';
import { limits } from '../../src/domain/limits.js';
import { printSizes } from '../../src/domain/pdf/printSizes.js';
import { hexHash, id } from '../../src/domain/records/fields.js';
import { sendPdf } from '../http/files.js';
import { atPrintSize } from '../printPhotos.js';
import { savePdf } from '../services/documents.js';
import { tracePdfMaker } from '../services/passing.js';
import { savePhoto } from '../services/photos.js';
import {
  findPhotoBytes,
  getDocument,
  readSnapshot,
} from '../services/storedFiles.js';
import { byId } from './replies.js';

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
    handle: ({ backend, user, body }) => savePhoto(backend, user, body),
  },
  {
    method: 'GET',
    url: '/photos/:id',
    summary: 'A photo, or with `size` a small copy; 404 until it is here',
    access: 'member',
    params: byId,
    query: v.object({ size: v.optional(v.picklist(Object.keys(printSizes))) }),
    produces: 'image/jpeg',
    handle: async ({ backend, user, params, query: { size }, reply }) => {
      const bytes = await findPhotoBytes(backend, user.orgId, params.id);
      if (!bytes) {
        throw ruleError('photo_not_found');
      }
      return reply
        .type('image/jpeg')
        .send(size ? await atPrintSize(bytes, size) : bytes);
    },
  },
  {
    method: 'GET',
    url: '/documents/:id/snapshot',
    summary: 'The exact text that was signed',
    access: 'member',
    params: byId,
    produces: 'application/json',
    handle: async ({ backend, user: { orgId }, params, reply }) => {
      const document = await getDocument(backend, orgId, params.id);
      const text = await readSnapshot(backend, document);
      return reply.type('application/json; charset=utf-8').send(text);
    },
  },
  {
    method: 'POST',
    url: '/documents/:id/pdf',
    summary: 'Upload the signing phone’s PDF, once',
    access: 'uploader',
    params: byId,
    query: v.partial(v.object({ certificate: v.string(), batch: v.string() })),
    upload: {
      fields: v.object({ hash: hexHash }, 'Send this field before the file'),
      maxBytes: limits.pdfBytes,
    },
    replies: v.object({ pdfKey: v.string() }),
    handle: async ({ backend, user, params, query, body }) => {
      const pdf = { ...body, id: params.id };
      const maker = query.batch
        ? await tracePdfMaker(backend, user, pdf, query)
        : user;
      return savePdf(backend, maker, pdf);
    },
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
      return sendPdf(backend, reply, document);
    },
  },
];
