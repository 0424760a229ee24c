import { ChipGroup, Row } from '../../components';
import { withCartonToggled } from '../../domain/inventory/itemForm';
import { english, t } from '../../domain/language';
import { space } from '../../theme';

const packers = [
  { value: 'carrier', label: english('Carrier') },
  { value: 'owner', label: english('Owner') },
];

const marks = [
  { value: 'carton', label: english('Carton') },
  { value: 'highValue', label: english('High value') },
];

// Each of these may be left unanswered, and a second tap clears it.
const optionalChoices = {
  disassembledBy: {
    label: english('Taken apart by'),
    options: [
      { value: 'carrier', label: english('Carrier (CD)') },
      { value: 'owner', label: english('Owner (DBO)') },
    ],
  },
  proGear: {
    label: english('Professional gear'),
    options: [
      { value: 'member', label: english('Member’s') },
      { value: 'spouse', label: english('Spouse’s') },
    ],
  },
};

const translateOptions = options =>
  options.map(({ value, label }) => ({ value, label: t(label) }));

const ItemMarks = ({ form, catalog, change, asked, showsAll }) => {
  const mark = chosen =>
    chosen.includes('carton') === form.carton
      ? change({ highValue: !form.highValue, valueIsGuess: false })
      : change(now => withCartonToggled(now, catalog));

  return (
    <Row wrap top gap={space.md}>
      <ChipGroup
        label={t('Packed by')}
        options={translateOptions(packers)}
        value={form.packedBy}
        onChange={packedBy => change({ packedBy, usualPacker: undefined })}
      />
      <ChipGroup
        multiple
        label={t('Mark as')}
        options={translateOptions(marks)}
        value={marks.map(({ value }) => value).filter(name => form[name])}
        onChange={mark}
      />
      {Object.entries(optionalChoices)
        .filter(([name]) => showsAll || form[name] || asked.includes(name))
        .map(([name, choice]) => (
          <ChipGroup
            key={name}
            label={t(choice.label)}
            options={translateOptions(choice.options)}
            value={form[name]}
            onChange={value =>
              change({ [name]: value === form[name] ? null : value })
            }
          />
        ))}
    </Row>
  );
};

export default ItemMarks;
