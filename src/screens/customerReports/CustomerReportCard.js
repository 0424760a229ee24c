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
          label={report.deleted ? 'Withdrawn' : 'Their word'}
          tone={report.deleted ? 'neutral' : 'info'}
        />
      </Row>
      <AppText selectable>{`“${report.words}”`}</AppText>
      {photos.length > 0 && <PhotoStrip photos={photos} />}
      <AppText variant="label">{`Logged by ${loggedBy} on ${formatDateTime(report.createdAt)}`}</AppText>
      {items.length > 0 && (
        <>
          <Divider />
          <AppText variant="labelStrong">What the crew recorded</AppText>
        </>
      )}
      {items.map(item => (
        <ListRow
          plain
          chevron
          key={item.id}
          title={`${item.tagLabel} ${item.name}`}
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
          label="Withdraw this report"
          onPress={() => onWithdraw(report)}
        />
      )}
    </Card>
  );
};

export default CustomerReportCard;
