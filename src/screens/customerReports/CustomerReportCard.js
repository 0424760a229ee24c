import { useNavigation } from '@react-navigation/native';
import {
  AppText,
  Card,
  Divider,
  LinkButton,
  ListRow,
  Row,
  StatusChip,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { t } from '../../domain/language';
import { describeCrewRecord } from '../../domain/office/findings';
import { formatDate, formatDateTime } from '../../utils/dates';
import PhotoStrip from '../damage/PhotoStrip';

const CustomerReportCard = ({ job, entry, onWithdraw }) => {
  const navigation = useNavigation();
  const { report, items, photos, loggedBy } = entry;
  return (
    <Card>
      <Row spread wrap>
        <AppText variant="title">{`${report.reportedBy}, ${formatDate(report.reportedOn)}`}</AppText>
        <StatusChip
          label={report.deleted ? t('Withdrawn') : t('Their word')}
          tone={report.deleted ? 'neutral' : 'info'}
        />
      </Row>
      <AppText selectable>{`“${report.words}”`}</AppText>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <AppText variant="label">
        {t('Logged by {loggedBy} on {time}', {
          loggedBy,
          time: formatDateTime(report.createdAt),
        })}
      </AppText>
      {items.length > 0 && (
        <>
          <Divider />
          <AppText variant="labelStrong">{t('What the crew recorded')}</AppText>
        </>
      )}
      {items.map(item => (
        <ListRow
          plain
          chevron
          key={item.id}
          title={`${item.tagLabel} ${translateItemName(item.name)}`}
          subtitle={describeCrewRecord(job, item).join('\n')}
          onPress={() =>
            navigation.navigate('ItemHistory', {
              shipmentId: job.shipment.id,
              itemId: item.id,
            })
          }
        />
      ))}
      {onWithdraw && !report.deleted && (
        <LinkButton
          label={t('Withdraw this report')}
          onPress={() => onWithdraw(report)}
        />
      )}
    </Card>
  );
};

export default CustomerReportCard;
