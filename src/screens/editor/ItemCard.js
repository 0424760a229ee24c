import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, LinkButton, Row } from '../../components';
import { listAskedDetails } from '../../domain/inventory/details';
import { withParts } from '../../domain/inventory/itemForm';
import { t } from '../../domain/language';
import { without } from '../../domain/records/lists';
import PhotoStrip from '../damage/PhotoStrip';
import ItemDamages from './ItemDamages';
import ItemDetails from './ItemDetails';
import ItemHeading from './ItemHeading';
import ItemMarks from './ItemMarks';
import PartChoices from './PartChoices';

const ItemCard = ({
  job,
  form,
  item,
  catalog,
  change,
  error,
  photos,
  savedCount,
  onDamage,
}) => {
  // What the user has unfolded folds again at each save. A new `key` would do
  // that too, but would build the whole card anew.
  const [unfolded, setUnfolded] = useState({ savedCount });
  if (unfolded.savedCount !== savedCount) {
    setUnfolded({ savedCount });
  }
  const { showsAll = false, wantsVolume, wantsPhotos } = unfolded;
  const unfold = parts => setUnfolded(now => ({ ...now, ...parts }));
  const entry = catalog.findEntry(form.catalogItemId);
  const asked = [
    ...listAskedDetails(form, entry),
    ...(wantsVolume ? ['cubicFeet'] : []),
  ];

  const takePhoto = source => photos.take({ source, held: form.photos.length });
  // The damage editor, which covers the card, has chips of the same names.
  const isCovered = Boolean(form.damageForm);

  return (
    <Card>
      <ItemHeading
        job={job}
        form={form}
        item={item}
        change={change}
        onEditVolume={() => unfold({ wantsVolume: true })}
      />
      {!item && entry?.parts && !isCovered && (
        <PartChoices
          offered={entry.parts}
          value={form.parts}
          // Decided here, so that a refusal shows on the chip that was tapped.
          onChange={parts => change(pickParts(withParts(form, parts)))}
        />
      )}
      {!isCovered && (
        <ItemDamages form={form} change={change} onDamage={onDamage} />
      )}
      <ItemMarks
        form={form}
        catalog={catalog}
        change={change}
        asked={asked}
        showsAll={showsAll}
      />
      <ItemDetails
        key={savedCount}
        form={form}
        catalog={catalog}
        change={change}
        error={error}
        asked={asked}
        showsAll={showsAll}
      />
      {(wantsPhotos || form.photos.length > 0) && (
        <PhotoStrip
          photos={form.photos}
          onTake={takePhoto}
          onRemove={photo => change({ photos: without(form.photos, [photo]) })}
        />
      )}
      <View style={styles.links}>
        <Divider />
        <Row spread wrap gap={0}>
          <LinkButton
            icon="plus"
            label={t('Damage')}
            onPress={() => onDamage()}
          />
          <LinkButton
            icon="camera-outline"
            label={t('Photo')}
            onPress={() => {
              unfold({ wantsPhotos: true });
              return takePhoto('camera');
            }}
          />
          <LinkButton
            icon={showsAll ? 'chevron-up' : 'text'}
            label={t('Notes, serial')}
            aria-expanded={showsAll}
            onPress={() => unfold({ showsAll: !showsAll })}
          />
        </Row>
      </View>
    </Card>
  );
};

const pickParts = ({ parts, damages }) => ({ parts, damages });

const styles = StyleSheet.create({
  links: { marginBottom: -8 },
});

export default ItemCard;
