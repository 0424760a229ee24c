import { ChipGroup, Row } from '../../components';
import { withCartonToggled } from '../../domain/inventory/itemForm';
import { space } from '../../theme';

const packers = [
  { value: 'carrier', label: 'Carrier' },
  { value: 'owner', label: 'Owner' },
];

const marks = [
  { value: 'carton', label: 'Carton' },
  { value: 'highValue', label: 'High value' },
];

// Each of these may be left unanswered, and a second tap clears it.
const optionalChoices = {
  disassembledBy: {
    label: 'Taken apart by',
    options: [
      { value: 'carrier', label: 'Carrier (CD)' },
      { value: 'owner', label: 'Owner (DBO)' },
    ],
  },
  proGear: {
    label: 'Professional gear',
    options: [
      { value: 'member', label: 'Member’s' },
      { value: 'spouse', label: 'Spouse’s' },
    ],
  },
};

const ItemMarks = ({ form, catalog, change, asked, showsAll }) => {
  const mark = chosen =>
    chosen.includes('carton') === form.carton
      ? change({ highValue: !form.highValue, valueIsGuess: false })
      : change(now => withCartonToggled(now, catalog));

  return (
    <Row wrap top gap={space.md}>
      <ChipGroup
        label="Packed by"
        options={packers}
        value={form.packedBy}
        onChange={packedBy => change({ packedBy, usualPacker: undefined })}
      />
      <ChipGroup
        multiple
        label="Mark as"
        options={marks}
        value={marks.map(({ value }) => value).filter(name => form[name])}
        onChange={mark}
      />
      {Object.entries(optionalChoices)
        .filter(([name]) => showsAll || form[name] || asked.includes(name))
        .map(([name, choice]) => (
          <ChipGroup
            key={name}
            {...choice}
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
