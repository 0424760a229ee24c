import { StyleSheet, View } from 'react-native';
import { AppText, Checkbox, Chip, Row } from '../../components';
import { conditions, translateCondition } from '../../domain/damage';
import { t } from '../../domain/language';
import { space } from '../../theme';
import DamageRow from '../damage/DamageRow';

const commonest = conditions.slice(0, 8);

// A tap on a condition opens a new damage with it chosen.
const ItemDamages = ({ form, change, onDamage }) => (
  <>
    {form.damages.map(damage => (
      <DamageRow
        key={damage.id}
        damage={damage}
        parts={form.parts}
        onPress={() => onDamage({ openId: damage.id })}
      />
    ))}
    {form.lines > 1 && form.damages.length > 0 && (
      <Checkbox
        label={t('All {lines} have this damage, not just the first', {
          lines: form.lines,
        })}
        value={form.isDamageOnEach}
        onChange={isDamageOnEach => change({ isDamageOnEach })}
      />
    )}
    {form.name !== '' && !form.carton && (
      <View role="group" aria-label={t('Add damage')} style={styles.group}>
        <AppText variant="label">{t('Add damage')}</AppText>
        <Row wrap gap={6}>
          {commonest.map(({ code }) => (
            <Chip
              key={code}
              label={translateCondition(code)}
              aria-label={t('Add damage: {condition}', {
                condition: translateCondition(code),
              })}
              style={styles.chip}
              onPress={() => onDamage({ conditionCodes: [code] })}
            />
          ))}
        </Row>
      </View>
    )}
  </>
);

const styles = StyleSheet.create({
  // Four chips then fit across a card on most phones.
  group: { gap: space.xs, marginRight: -space.sm },
  chip: { paddingHorizontal: space.sm },
});

export default ItemDamages;
