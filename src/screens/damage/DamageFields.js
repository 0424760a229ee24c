import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  ChipGroup,
  LinkButton,
  Row,
  TextField,
} from '../../components';
import { conditions, describeDamage, locations } from '../../domain/damage';
import { isBlankDamage } from '../../domain/inventory/damageForm';
import { findDamagedPart } from '../../domain/inventory/parts';
import { limits } from '../../domain/limits';
import { without } from '../../domain/records/lists';
import { capitalised } from '../../domain/strings';
import PhotoStrip from './PhotoStrip';
import ShortChipGroup from './ShortChipGroup';

const optionOf = word => ({ value: word, label: capitalised(word) });
const whatOptions = conditions.map(({ code, word }) => ({
  value: code,
  label: word,
}));
const whereOptions = locations.map(({ word }) => optionOf(word));

const DamageFields = ({ damage, parts, error, onChange, onTake, onRemove }) => {
  const [wantsNote, setWantsNote] = useState(false);
  const showsNote = wantsNote || damage.note !== '';
  const field = name => ({
    value: damage[name],
    error: error?.field === name ? error.message : undefined,
    onChange: value => onChange({ [name]: value }),
  });

  return (
    <>
      {parts.length > 1 && (
        <Card>
          <ChipGroup
            label="Which piece"
            options={parts.map(optionOf)}
            {...field('part')}
            value={findDamagedPart(damage, parts)}
          />
        </Card>
      )}
      <Card>
        <ShortChipGroup
          multiple
          label="What"
          moreLabel="More conditions"
          options={whatOptions}
          first={7}
          {...field('conditionCodes')}
        />
      </Card>
      <Card>
        <ShortChipGroup
          multiple
          label="Where, as you face it"
          moreLabel="More locations"
          options={whereOptions}
          first={11}
          {...field('locationCodes')}
        />
      </Card>
      <Card>
        <Row spread>
          <AppText variant="strong" style={styles.summary}>
            {describeDamage(damage) || 'One damage is one spot'}
          </AppText>
          <AppText variant="label">
            {damage.photos.length} of {limits.photosPerOwner} photos
          </AppText>
        </Row>
        <PhotoStrip
          photos={damage.photos}
          onTake={onTake}
          onRemove={photo =>
            onChange({ photos: without(damage.photos, [photo]) })
          }
        />
        {showsNote && (
          <TextField
            multiline
            label="Note"
            autoFocus={wantsNote}
            onFocus={() => setWantsNote(true)}
            {...field('note')}
          />
        )}
        <Row spread wrap>
          {!showsNote && (
            <LinkButton
              icon="text"
              label="Note"
              onPress={() => setWantsNote(true)}
            />
          )}
          {!isBlankDamage(damage) && (
            <LinkButton
              icon="delete-outline"
              label="Remove damage"
              onPress={onRemove}
            />
          )}
        </Row>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1 },
});

export default DamageFields;
