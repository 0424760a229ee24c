import { ListRow, StatusChip } from '../../components';
import { translateTitle } from '../../domain/documents/titles';
import { english, t } from '../../domain/language';
import { statusLooks } from '../../theme';
import { formatDateTime } from '../../utils/dates';

const ICONS = {
  inventory: 'clipboard-text-outline',
  exception: 'file-alert-outline',
  handoff_receipt: 'swap-horizontal',
};

// The crew alone signed a report of a refusal, so it never reads as "Signed".
const REFUSALS = {
  refused: { label: english('Refused'), tone: 'error' },
  absent: { label: english('Absent'), tone: 'warning' },
};

const describeSigning = ({ signedAt, signerNames = [], isReplaced, isRider }) =>
  [
    isReplaced && t('Replaced by a later inventory'),
    isRider && t('Rider'),
    signerNames.length > 1
      ? t('{first} and {second}', {
          first: signerNames[0],
          second: signerNames[1],
        })
      : signerNames[0],
    formatDateTime(signedAt) || t('Not signed yet'),
  ]
    .filter(Boolean)
    .join('\n');

const DocumentRow = ({ document, subtitle, onPress }) => {
  const status = REFUSALS[document.refusal] ?? statusLooks[document.state];
  return (
    <ListRow
      icon={ICONS[document.kind]}
      title={translateTitle(document.title)}
      subtitle={subtitle ?? describeSigning(document)}
      right={<StatusChip {...status} label={t(status.label)} />}
      onPress={onPress}
    />
  );
};

export default DocumentRow;
