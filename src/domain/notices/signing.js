import { translateTitle } from '../documents/titles.js';
import { listFindingChanges } from '../inventory/signedFindings.js';
import { t } from '../language/index.js';
import { describeFields } from '../merge/describeChange.js';
import { signedOrderFields } from '../merge/signedValues.js';
import { isFirstVersion, listStanding } from '../records/versions.js';
import { nameAuthor, nameAuthors, nameItem } from './wording.js';

const openPaperwork = () => ({
  label: t('Paperwork'),
  route: 'ShipmentPaperwork',
});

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
    title: t('The signed details stand'),
    message: [
      t(
        '{authors} changed the order, but the customer signed without that change. Tell the office if it matters.',
        { authors: nameAuthors(job, lost) },
      ),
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
            title: t('The signed damage on {name} stands', {
              name: nameItem(item),
            }),
            message: t(
              '{authors} changed it, but it was signed without that change. The change is an exception record.',
              { authors: nameAuthors(job, changes) },
            ),
            action: openPaperwork(),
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
      title: t('{title} has a signing time in the future', {
        title: translateTitle(document.title),
      }),
      message: t(
        'It reached the server from {sender} before the time that it gives. The phone’s clock may have been wrong.',
        { sender: nameAuthor(job, document.sentBy) },
      ),
      at: document.receivedAt,
      action: openPaperwork(),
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
            ? t('You were given custody on {owner}’s phone', { owner })
            : t('You handed over custody on {owner}’s phone', { owner }),
        message: t('If you did not sign for it, tell the office.'),
        at: receipt.signedAt,
        action: openPaperwork(),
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
