import { ChipGroup, DateField, PillFooter, Sheet } from '../../components';
import { t } from '../../domain/language';
import {
  listOwnerOptions,
  listSourceOptions,
  listWhenOptions,
} from './filterOptions';

const FilterSheet = ({ visible, filters, defaults, onChange, onClose }) => {
  const bind = name => ({
    value: filters[name],
    onChange: value => onChange({ ...filters, [name]: value }),
  });
  return (
    <Sheet
      visible={visible}
      title={t('Filters')}
      onClose={onClose}
      footer={
        <PillFooter
          secondary={{ label: t('Reset'), onPress: () => onChange(defaults) }}
          primary={{ label: t('Done'), onPress: onClose }}
        />
      }
    >
      <ChipGroup
        label={t('Whose')}
        options={listOwnerOptions()}
        {...bind('everyone')}
      />
      <ChipGroup
        label={t('Type')}
        options={listSourceOptions()}
        {...bind('source')}
      />
      <ChipGroup
        label={t('Move date')}
        options={listWhenOptions()}
        {...bind('when')}
      />
      <DateField
        label={t('Or on one day')}
        value={filters.when === 'date' ? filters.date : ''}
        onChange={date => onChange({ ...filters, when: 'date', date })}
      />
    </Sheet>
  );
};

export default FilterSheet;
