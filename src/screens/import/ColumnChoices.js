import { View } from 'react-native';
import { AppText, Dropdown } from '../../components';
import { t } from '../../domain/language';
import { importColumns } from '../../domain/orders/importWording';

const IGNORE = 'ignore';

const listOptions = kind => [
  { value: IGNORE, label: t('Ignore this column') },
  ...Object.entries(importColumns[kind]).map(([value, label]) => ({
    value,
    label: t(label),
  })),
];

// A field is read from one column, so choosing it takes it from any other.
const chooseField = (columns, header, chosen) =>
  Object.fromEntries(
    columns.map(column => {
      if (column.header === header) {
        return [header, chosen === IGNORE ? null : chosen];
      }
      return [column.header, column.field === chosen ? null : column.field];
    }),
  );

const ColumnChoices = ({ kind, columns, disabled, onChange }) =>
  columns.map(({ header, field, example }) => (
    <View key={header}>
      <Dropdown
        label={header}
        options={listOptions(kind)}
        value={field ?? IGNORE}
        disabled={disabled}
        onChange={chosen => onChange(chooseField(columns, header, chosen))}
      />
      {example ? (
        <AppText variant="label" numberOfLines={1}>
          {t('For example: {example}', { example })}
        </AppText>
      ) : null}
    </View>
  ));

export default ColumnChoices;
