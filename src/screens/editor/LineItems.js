import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton, Row, TagSticker } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { sumBy } from '../../domain/collections';
import { tagsNeeded } from '../../domain/inventory/itemForm';
import { listLineForms } from '../../domain/inventory/lineForms';
import { describeForm, tagRange } from '../../domain/inventory/wording';
import { t } from '../../domain/language';
import { listNextTags } from '../../domain/tags/rolls';
import { useUser } from '../../store/workspace';
import { space } from '../../theme';
import DamageRow from '../damage/DamageRow';

const MOST_SHOWN = 20;

// What saving the line will list. `onOpen` takes the change that opens it in the card.
const LineItems = ({ job, form, items, catalog, change, photos, onOpen }) => {
  const user = useUser();
  const forms = listLineForms(job, form, catalog, items);
  const shown = forms.slice(0, MOST_SHOWN);
  const tags = form.itemId
    ? [job.contents.get('items', form.itemId)]
    : listNextTags(job, user, sumBy(shown, tagsNeeded), form.tag);

  const takePhoto = (itemAt, damageAt) =>
    photos.take({
      source: 'camera',
      held: forms[itemAt].damages[damageAt].photos.length,
      onPhoto: photo =>
        change(now => ({
          ...now,
          linePhotos: [...now.linePhotos, { itemAt, damageAt, photo }],
        })),
    });

  const renderItem = (listed, itemAt) => {
    const first = sumBy(shown.slice(0, itemAt), tagsNeeded);
    const own = form.strayTag
      ? []
      : tags.slice(first, first + tagsNeeded(listed));
    const name = translateItemName(listed.name) || t('Not named yet');
    return (
      <View key={itemAt} testID="line-item">
        <Row gap={space.md} style={styles.item}>
          {own.length > 0 && (
            <TagSticker
              label={tagRange(own)}
              colour={job.directory.get('tagRolls', own[0].tagRollId)?.colour}
            />
          )}
          <View style={styles.words}>
            <AppText variant="strong">
              {listed.lines > 1 ? `${listed.lines} × ${name}` : name}
            </AppText>
            <AppText variant="label">{describeForm(listed)}</AppText>
          </View>
          {forms.length === 1 && (
            <IconButton
              icon="pencil-outline"
              label={t('Open in the card')}
              onPress={() => onOpen(now => listLineForms(job, now, catalog)[0])}
            />
          )}
        </Row>
        {listed.damages.map((damage, damageAt) => (
          <View key={damageAt} style={styles.damage}>
            <DamageRow
              damage={damage}
              parts={listed.parts}
              action={
                <IconButton
                  icon="camera-outline"
                  label={t('Photograph damage {number} on {name}', {
                    number: damageAt + 1,
                    name,
                  })}
                  onPress={() => takePhoto(itemAt, damageAt)}
                />
              }
            />
          </View>
        ))}
      </View>
    );
  };

  return (
    <Card title={t('Will be saved as')}>
      {shown.map(renderItem)}
      {forms.length > shown.length && (
        <AppText>
          {t('And {count} more', { count: forms.length - shown.length })}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  item: { minHeight: 48 },
  words: { flex: 1 },
  damage: { paddingLeft: space.lg },
});

export default LineItems;
