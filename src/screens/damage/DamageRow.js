import { AppText, ListRow, Row } from '../../components';
import { damageShorthand, describeDamage } from '../../domain/damage';
import PhotoThumbnail from './PhotoThumbnail';

const MOST_THUMBNAILS = 2;

const DamageRow = ({ damage, onPress }) => {
  const { note, photos = [], part } = damage;
  const words = describeDamage(damage);
  const title = words || note || 'Not described yet';
  const details = [part, damageShorthand(damage), words && note];
  return (
    <ListRow
      plain
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
      right={
        <Row gap={4}>
          {photos.slice(0, MOST_THUMBNAILS).map(photo => (
            <PhotoThumbnail key={photo.id} photoId={photo.id} side={44} />
          ))}
          {photos.length > MOST_THUMBNAILS && (
            <AppText variant="label">
              +{photos.length - MOST_THUMBNAILS}
            </AppText>
          )}
        </Row>
      }
    />
  );
};

export default DamageRow;
