import { ruleError } from '../errors/index.js';
import { derivedId, randomCode } from '../ids.js';
import { TOKEN_LENGTH } from '../records/schemas/customerLinks.js';
import { inSigningOrder } from '../records/signedDocuments.js';
import { isAdmin } from '../roles.js';
import { compareText } from '../strings.js';

// What the customer, or her agent, has signed: the `documents` in order, her
// `signatures` by document, and the `language` that she last read. Or null.
export const findCustomerPaperwork = (allDocuments, allSignatures) => {
  const signatures = new Map(
    allSignatures
      .filter(({ signerRole }) => signerRole === 'customer')
      .map(signature => [signature.documentId, signature]),
  );
  const documents = inSigningOrder(
    allDocuments.filter(({ id }) => signatures.has(id)),
  );
  if (documents.length === 0) {
    return null;
  }
  const { language = 'en' } = signatures.get(documents.at(-1).id);
  return { documents, signatures, language };
};

// The server finds a link by this, so no query or log ever holds a token.
export const deriveLinkId = token => derivedId('customerLink', token);

export const buildLinkPath = ({ orgId, token }) => `/copy/${orgId}/${token}`;

const findEarliest = times => times.filter(Boolean).sort()[0] ?? null;

// Phones that were offline may each have made a link. All of them work, and the
// first is the one that is offered.
const listLiveLinks = ({ contents }) =>
  contents
    .all('customerLinks')
    .filter(link => !link.revoked)
    .sort((a, b) => compareText(a.createdAt + a.id, b.createdAt + b.id));

// Null until the customer has signed something.
export const describeCustomerCopy = job => {
  const { contents } = job;
  const paperwork = findCustomerPaperwork(
    contents.all('documents'),
    contents.all('signatures'),
  );
  if (!paperwork) {
    return null;
  }
  const links = listLiveLinks(job);
  return {
    ...paperwork,
    link: links[0] ?? null,
    isRevoked: links.length === 0 && contents.count('customerLinks') > 0,
    shownAt: links[0]?.createdAt ?? null,
    sharedAt: findEarliest(links.map(link => link.sharedAt)),
    openedAt: findEarliest(links.map(link => link.openedAt)),
  };
};

export const newLinkEdits = job => {
  if (listLiveLinks(job).length > 0) {
    return [];
  }
  const token = randomCode(TOKEN_LENGTH);
  const fields = { shipmentId: job.shipment.id, token };
  return [{ type: 'customerLinks', id: deriveLinkId(token), fields }];
};

export const linkSharedEdits = (job, sharedAt) => {
  const [link] = listLiveLinks(job);
  return link && !link.sharedAt
    ? [{ type: 'customerLinks', id: link.id, fields: { sharedAt } }]
    : [];
};

export const revokeLinkEdits = (job, user) => {
  if (!isAdmin(user)) {
    throw ruleError('only_admin');
  }
  return listLiveLinks(job).map(({ id }) => ({
    type: 'customerLinks',
    id,
    fields: { revoked: true },
  }));
};
