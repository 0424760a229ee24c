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
import { translatePart } from '../../domain/catalog/translate';
import {
  conditions,
  locations,
  translateCondition,
  translateDamage,
  translateLocation,
} from '../../domain/damage';
import { isBlankDamage } from '../../domain/inventory/damageForm';
import { findDamagedPart } from '../../domain/inventory/parts';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import { without } from '../../domain/records/lists';
import { capitalised } from '../../domain/strings';
import PhotoStrip from './PhotoStrip';
import ShortChipGroup from './ShortChipGroup';

const conditionCodes = conditions.map(({ code }) => code);
const locationCodes = locations.map(({ word }) => word);

const listOptions = (values, translate) =>
  values.map(value => ({ value, label: capitalised(translate(value)) }));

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
            label={t('Which piece')}
            options={listOptions(parts, translatePart)}
            {...field('part')}
            value={findDamagedPart(damage, parts)}
          />
        </Card>
      )}
      <Card>
        <ShortChipGroup
          multiple
          label={t('What')}
          moreLabel={t('More conditions')}
          options={listOptions(conditionCodes, translateCondition)}
          first={7}
          {...field('conditionCodes')}
        />
      </Card>
      <Card>
        <ShortChipGroup
          multiple
          label={t('Where, as you face it')}
          moreLabel={t('More locations')}
          options={listOptions(locationCodes, translateLocation)}
          first={11}
          {...field('locationCodes')}
        />
      </Card>
      <Card>
        <Row spread>
          <AppText variant="strong" style={styles.summary}>
            {translateDamage(damage) || t('One damage is one spot')}
          </AppText>
          <AppText variant="label">
            {t('{count} of {most} photos', {
              count: damage.photos.length,
              most: limits.photosPerOwner,
            })}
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
            label={t('Note')}
            autoFocus={wantsNote}
            onFocus={() => setWantsNote(true)}
            {...field('note')}
          />
        )}
        <Row spread wrap>
          {!showsNote && (
            <LinkButton
              icon="text"
              label={t('Note')}
              onPress={() => setWantsNote(true)}
            />
          )}
          {!isBlankDamage(damage) && (
            <LinkButton
              icon="delete-outline"
              label={t('Remove damage')}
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
