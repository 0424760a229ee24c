import { ChipGroup, DateField, PillFooter, Sheet } from '../../components';
import { ownerOptions, sourceOptions, whenOptions } from './filterOptions';

const FilterSheet = ({ visible, filters, defaults, onChange, onClose }) => {
  const bind = name => ({
    value: filters[name],
    onChange: value => onChange({ ...filters, [name]: value }),
  });
  return (
    <Sheet
      visible={visible}
      title="Filters"
      onClose={onClose}
      footer={
        <PillFooter
          secondary={{ label: 'Reset', onPress: () => onChange(defaults) }}
          primary={{ label: 'Done', onPress: onClose }}
        />
      }
    >
      <ChipGroup label="Whose" options={ownerOptions} {...bind('everyone')} />
      <ChipGroup label="Type" options={sourceOptions} {...bind('source')} />
      <ChipGroup label="Move date" options={whenOptions} {...bind('when')} />
      <DateField
        label="Or on one day"
        value={filters.when === 'date' ? filters.date : ''}
        onChange={date => onChange({ ...filters, when: 'date', date })}
      />
    </Sheet>
  );
};

export default FilterSheet;
