import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { canReplaceInventory } from '../../domain/documents/index';
import { describeUnsignedItems } from '../../domain/documents/listing';
import { t } from '../../domain/language';
import { isClosed } from '../../domain/orders/statuses';
import { compareSignedItems } from '../../store/actions/paperwork';
import { useAsync } from '../../store/useAsync';
import { describeNextStep } from './nextStep';

// Shown for as long as the signed items and the listed ones differ.
const UnsignedItemsNotice = ({ job }) => {
  const { navigate } = useNavigation();
  const { shipment } = job;
  const { data: difference } = useAsync(
    shipment.signed ? compareSignedItems : null,
    [shipment.id],
    { refreshOn: job },
  );
  if (!difference) {
    return null;
  }
  const request = canReplaceInventory(job)
    ? { purpose: 'inventory', isReplacement: true }
    : { purpose: 'changes' };
  return (
    <Notice
      tone="warning"
      icon="file-compare"
      title={t('The list differs from what was signed')}
      message={describeUnsignedItems(difference)}
      action={
        !isClosed(shipment) && describeNextStep(navigate, shipment.id, request)
      }
    />
  );
};

export default UnsignedItemsNotice;
