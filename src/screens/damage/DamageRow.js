import { AppText, ListRow, Row } from '../../components';
import { damageShorthand, summariseDamage } from '../../domain/damage';
import { findDamagedPart } from '../../domain/inventory/parts';
import { counted } from '../../domain/plural';
import PhotoThumbnail from './PhotoThumbnail';

const MOST_THUMBNAILS = 2;

const DamageRow = ({ damage, parts = [], action, onPress }) => {
  const { note, photos = [], conditionCodes } = damage;
  const part = findDamagedPart(damage, parts);
  const title = summariseDamage(damage) || 'Not described yet';
  const details = [
    part && `On the ${part}`,
    damageShorthand(damage),
    conditionCodes.length > 0 && note,
  ];
  return (
    <ListRow
      plain
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
      action={action}
      right={
        <Row
          gap={4}
          {...(photos.length > 0 && {
            role: 'img',
            'aria-label': counted(photos.length, 'photo'),
          })}
        >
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
