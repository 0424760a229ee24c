import { buildLinkPath } from '../../../src/domain/documents/customerCopy.js';
import { asTime, phrase } from '../../../src/domain/documents/phrase.js';
import { languages } from '../../../src/domain/documents/phrases/index.js';
import { createSpeaker } from '../../../src/domain/documents/speaker.js';
import { describeServerError } from '../../../src/domain/errors/index.js';
import { getLocale } from '../../../src/domain/language/index.js';
import { findLanguage } from '../../../src/domain/language/locales.js';
import { withoutSuperseded } from '../../../src/domain/records/signedDocuments.js';
import { describeError } from '../errors.js';
import { inPageLocale } from './language.js';
import { html, sendPage } from './layout.js';

// `headings` are the documents' titles as phrases, by id.
export const sendCopyPage = (reply, copy, headings) => {
  const { link, carrier, shipment, documents, signatures, language } = copy;
  const say = createSpeaker({ language });
  const hint = (key, facts) =>
    html`<span class="hint">${say(phrase(key, facts))}</span>`;
  const standing = withoutSuperseded(documents);

  const describeDocument = document => {
    const { signedAt, utcOffset } = signatures.get(document.id);
    return html`<li>
      <a href="${buildLinkPath(link)}/${document.id}"
        >${say(headings.get(document.id))} (PDF)</a
      >
      ${hint('copy.signed', { time: asTime(signedAt, utcOffset) })}
      ${!standing.includes(document) && hint('copy.replaced')}
      ${!document.pdfKey && hint('copy.reprint')}
    </li>`;
  };

  return sendPage(
    reply,
    say(phrase('copy.title')),
    html`${
        shipment.source === 'training' &&
        html`<p class="error">${say(phrase('copy.training'))}</p>`
      }
      <p>${carrier.name} · ${shipment.number}</p>
      <ul>
        ${documents.map(describeDocument)}
      </ul>
      <p>${hint('copy.advice')}</p>`,
    language,
  );
};

// Nobody knows yet which language this reader signed in.
const sayInEveryLanguage = text =>
  languages.map(
    language =>
      html`<p lang="${language}">${createSpeaker({ language })(text)}</p>`,
  );

export const sendCopyErrorPage = (error, request, reply) => {
  const [status, body] = describeError(error, request);
  reply.removeHeader('content-disposition');
  inPageLocale(reply, () =>
    sendPage(
      reply.code(status),
      createSpeaker({ language: findLanguage(getLocale()) })(
        phrase('copy.title'),
      ),
      body.problem === 'copy_unavailable'
        ? sayInEveryLanguage(phrase('copy.unavailable'))
        : html`<p>${describeServerError({ ...body, parameters: body })}</p>`,
    ),
  );
};
