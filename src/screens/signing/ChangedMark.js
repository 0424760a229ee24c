import { Row, StatusChip } from '../../components';
import { phrase } from '../../domain/documents/phrase';

// Marks what changed while the signer was reading.
const ChangedMark = ({ entry, reading }) =>
  reading.changedIds.has(entry.id) ? (
    <Row>
      <StatusChip
        label={reading.say(phrase('review.changedMark'))}
        tone="warning"
      />
    </Row>
  ) : null;

export default ChangedMark;
