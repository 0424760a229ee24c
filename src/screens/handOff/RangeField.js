import * as v from 'valibot';
import { StyleSheet, View } from 'react-native';
import { Chip, Row, TextField, useForm } from '../../components';
import { findItemsInRanges } from '../../domain/custody/checkOff/choosing';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import { text } from '../../domain/records/fields';

const schema = v.object({ range: text(limits.address) });

// Adds the items that typed tags and ranges name to `itemIds`.
const RangeField = ({ items, itemIds, onChange }) => {
  const form = useForm(schema, { range: '' });
  const add = form.submit(({ range }) => {
    onChange([...new Set([...itemIds, ...findItemsInRanges(items, range)])]);
    form.reset();
  });
  return (
    <Row>
      <View style={styles.field}>
        <TextField
          label={t('Tag numbers')}
          placeholder="B1-B12, B20"
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmit={add}
          {...form.field('range')}
        />
      </View>
      <Chip label={t('Add')} icon="plus" style={styles.add} onPress={add} />
    </Row>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  add: { flexShrink: 0, alignSelf: 'flex-start' },
});

export default RangeField;
