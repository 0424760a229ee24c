import { View } from 'react-native';
import { AppText, Card } from '../../components';
import { sayInAppLanguage } from '../../domain/documents/speaker';
import { translateTitle } from '../../domain/documents/titles';
import { t } from '../../domain/language';
import { listItemRemarks } from '../../store/actions/paperwork';
import { useAsync } from '../../store/useAsync';
import { formatDateTime } from '../../utils/dates';
import RemarkLine from '../signing/RemarkLine';

// What people said of an item on signed paperwork, a report of a refusal included.
const ItemRemarks = ({ job, itemId }) => {
  const { data: remarks = [] } = useAsync(
    listItemRemarks,
    [job.shipment.id, itemId],
    { refreshOn: job },
  );
  return remarks.length === 0 ? null : (
    <Card title={t('Remarks')}>
      {remarks.map((remark, at) => (
        <View key={at}>
          <RemarkLine remark={remark} say={sayInAppLanguage} />
          <AppText variant="label">
            {translateTitle(remark.title)} · {formatDateTime(remark.signedAt)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

export default ItemRemarks;
