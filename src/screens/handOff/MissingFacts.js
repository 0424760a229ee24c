import { Card, LabelValue, Row } from '../../components';
import { missingPieceFacts } from '../../domain/custody';
import { useChecked, useCheckOffJob } from '../../store/handOffs';
import { formatDateTime } from '../../utils/dates';
import PhotoStrip from '../damage/PhotoStrip';
import LineRow from './LineRow';

const MissingFacts = ({ itemId }) => {
  const job = useCheckOffJob();
  const { item, room, photos, neighbours, lastSeen } = missingPieceFacts(
    job,
    itemId,
  );
  const lines = useChecked(({ line }) =>
    neighbours.map(({ id }) => line(id)).filter(Boolean),
  );
  return (
    <>
      <Card title="Where to look">
        {photos.length > 0 && <PhotoStrip photos={photos} />}
        <Row top>
          <LabelValue label="Room" value={room} />
          <LabelValue label="Last checked by" value={lastSeen.by} />
        </Row>
        <LabelValue
          grow={0}
          label="Last seen"
          value={`${lastSeen.title} · ${formatDateTime(lastSeen.at)}`}
        />
        {item.contents ? (
          <LabelValue grow={0} label="Contents" value={item.contents} />
        ) : null}
      </Card>
      {lines.length > 0 && (
        <Card title="Tagged just before and after">
          {lines.map(line => (
            <LineRow key={line.item.id} plain line={line} right={null} />
          ))}
        </Card>
      )}
    </>
  );
};

export default MissingFacts;
