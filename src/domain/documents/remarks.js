import * as v from 'valibot';
import { groupBy, sumBy } from '../collections.js';
import { ruleError } from '../errors/index.js';
import { limits } from '../limits.js';
import { id, text } from '../records/fields.js';
import { inSigningOrder } from '../records/signedDocuments.js';
import { parseOrThrow } from '../records/types.js';
import { withoutBlanks } from './lines.js';
import { inLowerCase, phrase, withAside } from './phrase.js';
import { mark, shape } from './schemaParts.js';
import { agentFields, nameParty, roles } from './signers.js';
import { findSigner } from './signingState.js';

// A remark is `{ author, itemId, text }`. Its author is a person, who stays
// the same whoever the parties become.

// Keeps a sitting in progress well inside one database row.
const MOST_CHARACTERS = 200000;

export const authorSchema = shape(
  { role: v.picklist(roles), name: text() },
  {
    company: text(),
    userId: id,
    // The order's own customer, whose name may still be mended.
    isOrderCustomer: mark,
    // Set for an agent, with the customer whom they stand in for.
    relation: text(),
    agentFor: text(),
  },
);

export const buildAuthor = (shipment, party, agent) => {
  const { role, name, company, userId } = party;
  return role === 'customer' && agent
    ? {
        role,
        name: agent.name,
        relation: agent.relation,
        agentFor: shipment.customerName,
      }
    : {
        role,
        name,
        ...withoutBlanks({
          company,
          userId,
          isOrderCustomer:
            role === 'customer' && name === shipment.customerName,
        }),
      };
};

export const identifyAuthor = author =>
  author.isOrderCustomer
    ? 'customer'
    : (author.userId ?? [author.role, author.name, author.company].join('/'));

// Who may write on a line, the likeliest first: the parties, the customer's
// agent, and whoever has a remark on it but is no longer a party.
export const listAuthors = (shipment, state, remarksOnLine) => {
  const { sitting, agent } = state;
  const side = findSigner(state)?.side;
  const rank = party => (party.side === side ? 0 : 1 + (party.role === 'crew'));
  const authors = [
    ...[...sitting.parties]
      .sort((a, b) => rank(a) - rank(b))
      .flatMap(party => [
        buildAuthor(shipment, party, agent),
        buildAuthor(shipment, party),
      ]),
    ...remarksOnLine.map(remark => remark.author),
  ];
  return [...groupBy(authors, identifyAuthor).values()].map(([first]) => first);
};

export const parseAgent = ({ name, relation }) => {
  const parsed = parseOrThrow(v.object(agentFields), {
    signerName: name,
    relation,
  });
  return { name: parsed.signerName, relation: parsed.relation };
};

const identifyRemark = ({ author, itemId }) =>
  `${itemId ?? ''}/${identifyAuthor(author)}`;

// "Maria Schmidt (customer)"
export const nameAuthor = author => {
  const { name, relation, agentFor: customer, company } = author;
  return withAside(
    name,
    relation
      ? phrase('agentRole', { customer, relation })
      : company || inLowerCase(nameParty(author)),
  );
};

// One person has one remark on a line, and an empty text takes it back.
export const withRemark = (remarks, remark) => {
  if (remark.text.length > limits.note) {
    throw ruleError('remark_too_long', { count: limits.note });
  }
  const key = identifyRemark(remark);
  const others = remarks.filter(other => identifyRemark(other) !== key);
  const all = remark.text === '' ? others : [...others, remark];
  if (sumBy(all, one => one.text.length) > MOST_CHARACTERS) {
    throw ruleError('remarks_too_long', { count: MOST_CHARACTERS });
  }
  return all;
};

// A remark that names only a side is by the party on that side.
export const withAuthor = (shipment, { side, author, ...remark }, parties) => ({
  ...remark,
  author:
    author ??
    buildAuthor(
      shipment,
      parties.find(party => party.side === side),
    ),
});

export const freezeRemarks = (job, remarks, parties) =>
  remarks
    .filter(remark => remark.text !== '')
    .map(remark => {
      const { shipment, contents } = job;
      const written = withAuthor(shipment, remark, parties).author;
      const author = written.isOrderCustomer
        ? { ...written, name: shipment.customerName }
        : written;
      const item = contents.get('items', remark.itemId);
      const party = parties.find(
        one =>
          (author.agentFor && one.role === 'customer') ||
          identifyAuthor(buildAuthor(shipment, one)) === identifyAuthor(author),
      );
      return withoutBlanks({
        side: party?.side,
        author,
        by: nameAuthor(author),
        itemId: item?.id,
        tag: item?.tagLabel,
        name: item?.name,
        isItemDeleted: item?.deleted,
        text: remark.text,
      });
    });

// Version 1 gave an author only in words, as "Maria Schmidt (customer)".
const recoverAuthor = ({ shipment, signers }, by) => {
  const name = by.replace(/ \([^(]*\)$/, '');
  const signer = signers.find(one => one.name === name);
  const role = name === shipment.customerName ? 'customer' : 'receiver';
  return buildAuthor(shipment, signer ?? { role, name });
};

export const readRemarks = snapshot =>
  snapshot.remarks.map(({ author, by, itemId = null, text: words }) => ({
    author: author ?? recoverAuthor(snapshot, by),
    itemId,
    text: words,
  }));

const listSigned = ({ contents }, snapshots) =>
  inSigningOrder(contents.all('documents')).flatMap(document =>
    snapshots[document.contentHash]
      ? { document, snapshot: snapshots[document.contentHash] }
      : [],
  );

// The reports of a refusal or absence whose party has signed nothing since.
// Their remarks belong on whatever that party signs next.
export const listUnansweredRefusals = (job, snapshots, parties) => {
  const signed = listSigned(job, snapshots).reverse();
  const isSame = (person, party) =>
    person.name === party.name ||
    (person.role === 'customer' && party.role === 'customer');
  const reports = parties.map(party =>
    signed.find(({ snapshot: { refusal, signers } }) =>
      (refusal ? [refusal] : signers).some(person => isSame(person, party)),
    ),
  );
  return [...new Set(reports)]
    .map(report => report?.snapshot)
    .filter(snapshot => snapshot?.refusal);
};

// What was remarked of each item on signed paperwork, by item id. A remark
// that several documents repeat is listed once, under the first.
export const listSignedRemarksByItem = (job, snapshots) => {
  const byItem = new Map();
  const seen = new Set();
  for (const { document, snapshot } of listSigned(job, snapshots)) {
    for (const remark of readRemarks(snapshot)) {
      const key = `${identifyRemark(remark)}/${remark.text}`;
      if (remark.itemId && !seen.has(key)) {
        seen.add(key);
        const { title, signedAt } = document;
        byItem.set(remark.itemId, [
          ...(byItem.get(remark.itemId) ?? []),
          { ...remark, title, signedAt },
        ]);
      }
    }
  }
  return byItem;
};
