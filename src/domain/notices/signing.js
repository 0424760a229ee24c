import { listFindingChanges } from '../inventory/signedFindings.js';
import { describeFields } from '../merge/describeChange.js';
import { signedOrderFields } from '../merge/signedValues.js';
import { isFirstVersion, listStanding } from '../records/versions.js';
import { nameAuthor, nameAuthors, nameItem } from './wording.js';

const openPaperwork = { label: 'Paperwork', route: 'ShipmentPaperwork' };

// Everyone is told, as the driver needs to know of a new destination too.
const findOverruledDetails = job => {
  const { shipment, directory } = job;
  const lost = (shipment.signedAs ? signedOrderFields : []).flatMap(name =>
    listStanding(shipment.versions?.[name] ?? [])
      .filter(one => !isFirstVersion(one) && one.value !== shipment[name])
      .map(version => ({ ...version, name })),
  );
  if (lost.length === 0) {
    return [];
  }
  const latest = lost.reduce((a, b) => (a.at > b.at ? a : b));
  return {
    key: `overruled/${latest.id}/${lost.length}`,
    tone: 'warning',
    icon: 'file-lock-outline',
    title: 'The signed details stand',
    message: [
      `${nameAuthors(job, lost)} changed the order, but the customer signed without that change. Tell the office if it matters.`,
      ...lost.flatMap(({ name, value }) =>
        describeFields(directory, { [name]: value }),
      ),
    ].join('\n'),
    at: latest.at,
    dismissible: true,
  };
};

const findRewordedFindings = job =>
  job.contents
    .all('damages')
    .filter(damage => damage.signedAs)
    .flatMap(damage => {
      const changes = listFindingChanges(job, damage);
      const item = job.contents.get('items', damage.itemId);
      return changes.length === 0 || !item
        ? []
        : {
            key: `finding/${damage.id}/${changes
              .map(one => one.at)
              .sort()
              .pop()}`,
            tone: 'warning',
            icon: 'file-lock-outline',
            title: `The signed damage on ${nameItem(item)} stands`,
            message: `${nameAuthors(job, changes)} changed it, but it was signed without that change. The change is an exception record.`,
            action: openPaperwork,
            dismissible: true,
          };
    });

const findFutureSignatures = job =>
  job.contents
    .where('documents', 'position', 0)
    .filter(document => document.signedInFuture)
    .map(document => ({
      key: `future/${document.id}`,
      tone: 'warning',
      icon: 'clock-alert-outline',
      title: `${document.title} has a signing time in the future`,
      message: `It reached the server from ${nameAuthor(job, document.sentBy)} before the time that it gives. The phone’s clock may have been wrong.`,
      at: document.receivedAt,
      action: openPaperwork,
      dismissible: true,
    }));

const findCustodySignedElsewhere = (job, user) =>
  job.contents
    .where('documents', 'kind', 'handoff_receipt')
    .filter(receipt => receipt.createdBy !== user.id)
    .flatMap(receipt => {
      const handOff = job.contents.get('handOffs', receipt.handOffId);
      if (![handOff?.toUserId, handOff?.fromUserId].includes(user.id)) {
        return [];
      }
      const owner = nameAuthor(job, receipt.createdBy);
      return {
        key: `custody/${receipt.id}`,
        icon: 'account-arrow-right-outline',
        title:
          handOff.toUserId === user.id
            ? `You were given custody on ${owner}’s phone`
            : `You handed over custody on ${owner}’s phone`,
        message: 'If you did not sign for it, tell the office.',
        at: receipt.signedAt,
        action: openPaperwork,
        dismissible: true,
      };
    });

export const findSigningNotices = (job, user) =>
  [
    findCustodySignedElsewhere,
    findOverruledDetails,
    findRewordedFindings,
    findFutureSignatures,
  ].flatMap(find => find(job, user));
