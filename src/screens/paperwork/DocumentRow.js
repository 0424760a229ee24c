import { ListRow, StatusChip } from '../../components';
import { statusLooks } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const ICONS = {
  inventory: 'clipboard-text-outline',
  exception: 'file-alert-outline',
  handoff_receipt: 'swap-horizontal',
};

// The crew alone signed a report of a refusal, so it never reads as "Signed".
const REFUSALS = {
  refused: { label: 'Refused', tone: 'error' },
  absent: { label: 'Absent', tone: 'warning' },
};

const describeSigning = ({ signedAt, signerNames = [], isReplaced, isRider }) =>
  [
    isReplaced && 'Replaced by a later inventory',
    isRider && 'Rider',
    signerNames.join(' and '),
    formatDateTime(signedAt) || 'Not signed yet',
  ]
    .filter(Boolean)
    .join('\n');

const DocumentRow = ({ document, subtitle, onPress }) => {
  const status = REFUSALS[document.refusal] ?? statusLooks[document.state];
  return (
    <ListRow
      icon={ICONS[document.kind]}
      title={document.title}
      subtitle={subtitle ?? describeSigning(document)}
      right={<StatusChip {...status} />}
      onPress={onPress}
    />
  );
};

export default DocumentRow;
