import * as v from 'valibot';
import { documentFileName } from '../../src/domain/documents/index.js';
import { ruleError } from '../../src/domain/errors/index.js';
import { sendPdf } from '../http/files.js';
import { sendCopyErrorPage, sendCopyPage } from '../http/pages/customerCopy.js';
import {
  findCustomerCopy,
  loadHeadings,
  noteOpened,
} from '../services/customerCopies.js';

// Messaging apps fetch a link to draw its preview, before anyone has opened it.
const PREVIEWER = /bot\b|facebookexternalhit|whatsapp|preview|googlemessages/i;

const isPerson = ({ method, headers }) =>
  method === 'GET' && !PREVIEWER.test(headers['user-agent'] ?? '');

const byLink = { orgId: v.string(), token: v.string() };

const openCopy = async ({ backend, params, request, reply }) => {
  reply.header('x-robots-tag', 'noindex');
  const copy = await findCustomerCopy(backend, params);
  if (isPerson(request)) {
    await noteOpened(backend, copy.link);
  }
  return copy;
};

const forCustomer = {
  method: 'GET',
  access: 'anyone',
  sendError: sendCopyErrorPage,
};

export const customerCopyRoutes = [
  {
    ...forCustomer,
    url: '/copy/:orgId/:token',
    summary: 'The page that lists the documents that a customer has signed',
    params: v.object(byLink),
    produces: 'text/html',
    handle: async call => {
      const copy = await openCopy(call);
      return sendCopyPage(
        call.reply,
        copy,
        await loadHeadings(call.backend, copy),
      );
    },
  },
  {
    ...forCustomer,
    url: '/copy/:orgId/:token/:documentId',
    summary: 'One of those documents, as GET /documents/{id}/pdf gives it',
    params: v.object({ ...byLink, documentId: v.string() }),
    produces: 'application/pdf',
    handle: async call => {
      const { backend, params, reply } = call;
      const { shipment, documents } = await openCopy(call);
      const document = documents.find(({ id }) => id === params.documentId);
      if (!document) {
        throw ruleError('copy_unavailable');
      }
      const name = encodeURIComponent(documentFileName(shipment, document));
      reply.header('content-disposition', `inline; filename*=UTF-8''${name}`);
      // The usual policy would stop a browser's own PDF viewer.
      reply.header('content-security-policy', "frame-ancestors 'none'");
      return sendPdf(backend, reply, document);
    },
  },
];
