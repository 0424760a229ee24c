import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Chip,
  Divider,
  LinkButton,
  Row,
  Stepper,
} from '../../components';
import { withoutKind } from '../../domain/inventory/itemForm';
import { limits } from '../../domain/limits';
import { without } from '../../domain/records/lists';
import { colors } from '../../theme';
import DamageRow from '../damage/DamageRow';
import PhotoStrip from '../damage/PhotoStrip';
import ItemDetails from './ItemDetails';
import PartChoices from './PartChoices';

const ItemCard = ({ form, item, catalog, change, error, photos, onDamage }) => {
  const [showsAll, setShowsAll] = useState(false);
  const [wantsPhotos, setWantsPhotos] = useState(false);
  const entry = catalog.entryOf(form.catalogItemId);
  const last = form.last?.kind;
  const caption = form.name
    ? item?.partNo && `Piece ${item.partNo} of ${item.partCount}`
    : last && `Last: ${[last.name, last.contents].filter(Boolean).join(' · ')}`;

  const packer = (label, packedBy) => (
    <Chip
      label={label}
      selected={form.packedBy === packedBy}
      onPress={() => change({ packedBy })}
    />
  );
  // Turning a plain carton off brings the tiles back.
  const toggleCarton = () =>
    change(now =>
      now.carton && !item && entry?.carton && now.name === entry.name
        ? withoutKind(now)
        : { ...now, carton: !now.carton },
    );
  const takePhoto = source => photos.take({ source, held: form.photos.length });

  return (
    <Card>
      <Row spread>
        <View style={styles.name} aria-live="polite">
          <AppText
            variant="strong"
            color={form.name ? colors.text : colors.muted}
          >
            {form.name || 'Not picked yet'}
          </AppText>
          {caption ? (
            <AppText variant="label" numberOfLines={1}>
              {caption}
            </AppText>
          ) : null}
        </View>
        <Stepper
          label="Quantity"
          max={limits.quantity}
          value={Number(form.quantity) || 1}
          onChange={quantity => change({ quantity })}
        />
      </Row>
      {!item && entry?.parts && (
        <PartChoices
          offered={entry.parts}
          value={form.parts}
          onChange={parts => change({ parts })}
        />
      )}
      <Row wrap gap={6}>
        <Row role="group" aria-label="Packed by" gap={6}>
          {packer('Carrier', 'carrier')}
          {packer('Owner', 'owner')}
        </Row>
        <Chip label="Carton" selected={form.carton} onPress={toggleCarton} />
        <Chip
          label="High value"
          selected={form.highValue}
          onPress={() =>
            change({ highValue: !form.highValue, valueIsGuess: false })
          }
        />
      </Row>
      <ItemDetails
        form={form}
        change={change}
        error={error}
        showsAll={showsAll}
        asksSerial={Boolean(entry?.serial)}
      />
      {form.damages.map(damage => (
        <DamageRow
          key={damage.id}
          damage={damage}
          onPress={() => onDamage(damage.id)}
        />
      ))}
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
          <LinkButton icon="plus" label="Damage" onPress={() => onDamage()} />
          <LinkButton
            icon="camera-outline"
            label="Photo"
            onPress={() => {
              setWantsPhotos(true);
              return takePhoto('camera');
            }}
          />
          <LinkButton
            icon={showsAll ? 'chevron-up' : 'text'}
            label="Notes, serial"
            aria-expanded={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  name: { flex: 1 },
  links: { marginBottom: -8 },
});

export default ItemCard;
