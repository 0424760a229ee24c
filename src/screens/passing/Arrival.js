import { AppText, Card, EmptyState, ListRow, Notice } from '../../components';
import { tones } from '../../theme';
import { shipmentTitle } from '../shipment/shipmentTitle';

const Arrival = ({ arrival: { shipment, lines, absentPhotos, isWhole } }) => (
  <>
    {lines.length === 0 ? (
      <EmptyState
        icon="check"
        title="Up to date"
        message={`This phone has all their work on ${shipmentTitle(shipment)}.`}
      />
    ) : (
      <Card>
        <AppText role="heading" variant="title">
          {`Received for ${shipmentTitle(shipment)}`}
        </AppText>
        {lines.map(({ icon, text, isWarning }) => (
          <ListRow
            plain
            key={text}
            icon={icon}
            title={text}
            color={isWarning ? tones.warning.ink : undefined}
          />
        ))}
      </Card>
    )}
    {absentPhotos.length > 0 && (
      <Notice
        icon="camera-outline"
        title={absentPhotos.join(' ')}
        message="Ask for the work as a file, or wait until both phones have synced."
      />
    )}
    {!isWhole && (
      <Notice
        tone="warning"
        message="The other phone has downloaded work that it could not pass on. Sync to get the rest."
      />
    )}
  </>
);

export default Arrival;
