import { AppText, ListRow, Row } from '../../components';
import { translatePart } from '../../domain/catalog/translate';
import { damageShorthand, summariseDamage } from '../../domain/damage';
import { findDamagedPart } from '../../domain/inventory/parts';
import { plural, t } from '../../domain/language';
import PhotoThumbnail from './PhotoThumbnail';

const MOST_THUMBNAILS = 2;

const DamageRow = ({ damage, parts = [], action, onPress }) => {
  const { note, photos = [], conditionCodes } = damage;
  const part = findDamagedPart(damage, parts);
  const title = summariseDamage(damage) || t('Not described yet');
  const details = [
    part && t('On the {part}', { part: translatePart(part) }),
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
            'aria-label': plural(
              photos.length,
              '{count} photo',
              '{count} photos',
            ),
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
