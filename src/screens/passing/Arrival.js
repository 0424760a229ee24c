import { AppText, Card, EmptyState, ListRow, Notice } from '../../components';
import { t } from '../../domain/language';
import { tones } from '../../theme';
import { shipmentTitle } from '../shipment/shipmentTitle';

const Arrival = ({
  arrival: { shipment, lines, absentPhotos, isWhole, lacksItems },
}) => (
  <>
    {lines.length === 0 ? (
      <EmptyState
        icon="check"
        title={t('Up to date')}
        message={t('This phone has all their work on {shipment}.', {
          shipment: shipmentTitle(shipment),
        })}
      />
    ) : (
      <Card>
        <AppText role="heading" variant="title">
          {t('Received for {shipment}', { shipment: shipmentTitle(shipment) })}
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
        message={t(
          'Ask for the work as a file, or wait until both phones have synced.',
        )}
      />
    )}
    {isWhole && lacksItems && (
      <Notice
        tone="warning"
        message={t(
          'The server has pieces that this phone still lacks. Sync, or get them from another phone.',
        )}
      />
    )}
    {!isWhole && (
      <Notice
        tone="warning"
        message={t(
          'The other phone has downloaded work that it could not pass on. Sync to get the rest.',
        )}
      />
    )}
  </>
);

export default Arrival;
