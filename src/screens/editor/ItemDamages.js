import { StyleSheet, View } from 'react-native';
import { AppText, Checkbox, Chip, Row } from '../../components';
import { conditions } from '../../domain/damage';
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
        label={`All ${form.lines} have this damage, not just the first`}
        value={form.isDamageOnEach}
        onChange={isDamageOnEach => change({ isDamageOnEach })}
      />
    )}
    {form.name !== '' && !form.carton && (
      <View role="group" aria-label="Add damage" style={styles.group}>
        <AppText variant="label">Add damage</AppText>
        <Row wrap gap={6}>
          {commonest.map(({ code, word }) => (
            <Chip
              key={code}
              label={word}
              aria-label={`Add damage: ${word}`}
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
