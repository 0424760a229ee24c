import {
  AppText,
  Icon,
  ListRow,
  Row,
  StatusChip,
  TagSticker,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { plural, t } from '../../domain/language';
import { itemSummary } from '../../domain/rooms/listing';
import { colors } from '../../theme';

// `selected` is undefined unless items are being chosen.
const ItemRow = ({ job, item, selected, onPress, onLongPress }) => {
  const { text, photoCount, sharesTag } = itemSummary(job, item);
  const name = translateItemName(item.name);
  const roll = job.directory.get('tagRolls', item.tagRollId);
  return (
    <ListRow
      testID="item-row"
      title={item.quantity > 1 ? `${name} ×${item.quantity}` : name}
      subtitle={text}
      selected={selected}
      onPress={onPress}
      onLongPress={onLongPress}
      left={<TagSticker label={item.tagLabel} colour={roll?.colour} />}
      right={
        <Row gap={4}>
          {item.status === 'missing' && (
            <StatusChip label={t('Missing')} tone="missing" />
          )}
          {sharesTag && (
            <Icon
              name="tag-multiple-outline"
              size={20}
              color={colors.danger}
              label={t('Tag used twice')}
            />
          )}
          {item.highValue && (
            <Icon
              name="diamond-stone"
              size={20}
              color={colors.warning}
              label={t('High value')}
            />
          )}
          {photoCount > 0 && (
            <>
              <Icon
                name="camera"
                size={20}
                color={colors.slate}
                label={plural(photoCount, '{count} photo', '{count} photos')}
              />
              <AppText aria-hidden>{photoCount}</AppText>
            </>
          )}
          {selected === false && (
            <Icon name="checkbox-blank-outline" color={colors.muted} />
          )}
        </Row>
      }
    />
  );
};

export default ItemRow;
