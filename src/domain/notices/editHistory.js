import { translatePlace } from '../custody/places.js';
import { translateDamage } from '../damage/describe.js';
import { english, t } from '../language/index.js';
import { describeValue, fieldNames } from '../merge/describeChange.js';
import { isClosed, isOrderLocked } from '../orders/statuses.js';
import { sameValue } from '../records/edits.js';
import { inCreationOrder } from '../records/lists.js';
import { setFields } from '../records/versions.js';
import { nameAuthor } from './wording.js';

const labels = {
  ...fieldNames,
  conditionCodes: english('Damage'),
  locationCodes: english('Where'),
  placement: english('Place'),
};

// These have rules of their own, so their own screens change them.
const fieldsOnlyShown = [
  'tagLabel',
  'barcode',
  'deleted',
  'placement',
  ...setFields,
];

const describeVersion = ({ directory }, name, version) => {
  const inWords = value => describeValue(directory, name, value);
  if (setFields.includes(name)) {
    return [
      version.added?.length > 0 &&
        t('Added: {values}', { values: inWords(version.added) }),
      version.removed &&
        t('Removed: {values}', { values: inWords(version.removed) }),
    ]
      .filter(Boolean)
      .join('\n');
  }
  if (name === 'placement') {
    return translatePlace(version.value?.place ?? '');
  }
  return name.endsWith('Codes')
    ? translateDamage({ [name]: version.value })
    : inWords(version.value);
};

const isEditable = ({ shipment }, type, record) =>
  !isClosed(shipment) &&
  !(type === 'shipments'
    ? isOrderLocked(record)
    : record.signedAs || record.deleted);

const listFieldHistories = (job, type, record) =>
  Object.keys(labels)
    .filter(name => record.versions?.[name]?.length > 1)
    .map(name => {
      const isSet = setFields.includes(name);
      const versions = record.versions[name].map(version => {
        const isCurrent = !isSet && sameValue(version.value, record[name]);
        const canUse =
          !isCurrent &&
          !fieldsOnlyShown.includes(name) &&
          isEditable(job, type, record);
        return {
          key: `${version.id}/${version.by}/${version.at}`,
          text: describeVersion(job, name, version),
          author: nameAuthor(job, version.by),
          at: version.at,
          isCurrent: isCurrent && !version.replaced,
          wasUnseen: !(isSet || isCurrent || version.replaced),
          edits: canUse && [
            { type, id: record.id, fields: { [name]: version.value } },
          ],
        };
      });
      return {
        key: `${record.id}/${name}`,
        label:
          type === 'damages'
            ? `${t(labels[name])} · ${translateDamage(record) || t('Damage')}`
            : t(labels[name]),
        versions: versions.filter(({ text }) => text || !isSet).reverse(),
      };
    });

// The edited fields of the order, or of an item and its damage, as
// `{ key, label, versions }`. Versions come newest first, and `edits` puts one back.
export const listEditHistory = (job, itemId) => {
  if (!itemId) {
    return listFieldHistories(job, 'shipments', job.shipment);
  }
  const { contents } = job;
  const damages = contents
    .everything('damages')
    .filter(damage => damage.itemId === itemId);
  return [
    ...listFieldHistories(job, 'items', contents.get('items', itemId) ?? {}),
    ...inCreationOrder(damages).flatMap(damage =>
      listFieldHistories(job, 'damages', damage),
    ),
  ];
};
