import { Notice } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { listRollClashes } from '../../domain/tags/rollClashes';
import { isClosed } from '../../domain/orders/statuses';
import { duplicateTags } from '../../domain/tags/tally';
import ColleagueNotices from '../notices/ColleagueNotices';
import UnsignedItemsNotice from '../paperwork/UnsignedItemsNotice';
import UnsettledNotices from '../office/UnsettledNotices';

const DUPLICATES_SHOWN = 3;

// Offers the item that was saved last.
const findLatest = items =>
  items.reduce((a, b) => (a.createdAt > b.createdAt ? a : b));

const ShipmentNotices = ({ job, onRetag }) => {
  const { contested } = job.shipment;
  // Where two rolls clash whole, one notice settles all their tags.
  const inRollClash = new Set(listRollClashes(job).flatMap(one => one.labels));
  const duplicates = duplicateTags(job).filter(
    ([item]) => !inRollClash.has(item.tagLabel),
  );
  const unshown = duplicates.length - DUPLICATES_SHOWN;
  return (
    <>
      <ColleagueNotices job={job} />
      <UnsignedItemsNotice job={job} />
      <UnsettledNotices shipment={job.shipment} />
      {contested && (
        <Notice
          tone="warning"
          title={t('Signed twice')}
          message={t(
            'Two phones signed for the same step. Both copies are kept in Paperwork; tell the office.',
          )}
        />
      )}
      {duplicates.slice(0, DUPLICATES_SHOWN).map(items => (
        <Notice
          key={items[0].tagLabel}
          tone="warning"
          icon="tag-multiple-outline"
          title={t('{tag} is on {count} items', {
            tag: items[0].tagLabel,
            count: items.length,
          })}
          message={t('{names}. Give one a new sticker.', {
            names: items.map(item => translateItemName(item.name)).join('; '),
          })}
          action={
            !isClosed(job.shipment) && {
              label: t('Retag {name}', {
                name: translateItemName(findLatest(items).name),
              }),
              onPress: () => onRetag(findLatest(items)),
            }
          }
        />
      ))}
      {unshown > 0 && (
        <Notice
          tone="warning"
          message={t('{count} more to retag after these', { count: unshown })}
        />
      )}
    </>
  );
};

export default ShipmentNotices;
