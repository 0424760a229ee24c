import { buildLinkPath } from '../../../src/domain/documents/customerCopy.js';
import { timeText } from '../../../src/domain/pdf/times.js';
import { withoutSuperseded } from '../../../src/domain/records/signedDocuments.js';
import { describeError } from '../errors.js';
import { html, sendPage } from './layout.js';

const hint = text => html`<span class="hint">${text}</span>`;

const describeDocument = ({ link, documents, signatures }, document) => {
  const { signedAt, utcOffset } = signatures.find(
    one => one.documentId === document.id && one.signerRole === 'customer',
  );
  const isReplaced = !withoutSuperseded(documents).includes(document);
  return html`<li>
    <a href="${buildLinkPath(link)}/${document.id}">${document.title} (PDF)</a>
    ${hint(`Signed ${timeText(signedAt, utcOffset)}`)}
    ${isReplaced && hint('A later inventory replaces this one.')}
    ${
      !document.pdfKey &&
      hint(
        'This is a reprint until the original arrives from the crew’s phone.',
      )
    }
  </li>`;
};

export const sendCopyPage = (reply, copy) => {
  const { carrier, shipment, documents } = copy;
  return sendPage(
    reply,
    'Your signed paperwork',
    html`${
        shipment.source === 'training' &&
        html`<p class="error">TRAINING. This is not a real move.</p>`
      }
      <p>${carrier.name} · ${shipment.number}</p>
      ${
        documents.length === 0
          ? html`<p>Nothing has arrived yet. Please try again later.</p>`
          : html`<ul>
              ${documents.map(document => describeDocument(copy, document))}
            </ul>`
      }
      <p class="hint">
        Save each PDF for your records. Whatever you sign later in this move
        will appear here too. Anyone with this link can read these documents.
      </p>`,
  );
};

export const sendCopyErrorPage = (error, request, reply) => {
  const [status, { message }] = describeError(error, request);
  reply.removeHeader('content-disposition');
  sendPage(
    reply.code(status),
    'Your signed paperwork',
    html`<p>${message}</p>`,
  );
};
