import { Card, LabelValue, Row } from '../../components';
import {
  translateContents,
  translateRoomName,
} from '../../domain/catalog/translate';
import { describeMissingItem } from '../../domain/custody';
import { translateCrewName } from '../../domain/custody/parties';
import { t } from '../../domain/language';
import { useChecked, useCheckOffJob } from '../../store/handOffs';
import { formatDateTime } from '../../utils/dates';
import PhotoStrip from '../damage/PhotoStrip';
import LineRow from './LineRow';

const MissingFacts = ({ itemId }) => {
  const job = useCheckOffJob();
  const { item, room, photos, neighbours, lastSeen } = describeMissingItem(
    job,
    itemId,
  );
  const lines = useChecked(({ line }) =>
    neighbours.map(({ id }) => line(id)).filter(Boolean),
  );
  return (
    <>
      <Card title={t('Where to look')}>
        {photos.length > 0 && <PhotoStrip photos={photos} />}
        <Row top>
          <LabelValue label={t('Room')} value={translateRoomName(room)} />
          <LabelValue
            label={t('Last checked by')}
            value={translateCrewName(lastSeen.by)}
          />
        </Row>
        <LabelValue
          grow={0}
          label={t('Last seen')}
          value={`${t(lastSeen.title)} · ${formatDateTime(lastSeen.at)}`}
        />
        {item.contents ? (
          <LabelValue
            grow={0}
            label={t('Contents')}
            value={translateContents(item.contents)}
          />
        ) : null}
      </Card>
      {lines.length > 0 && (
        <Card title={t('Tagged just before and after')}>
          {lines.map(line => (
            <LineRow key={line.item.id} plain line={line} right={null} />
          ))}
        </Card>
      )}
    </>
  );
};

export default MissingFacts;
