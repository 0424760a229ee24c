import { ChipGroup, LabelValue, LinkButton, Row } from '../../components';
import {
  describeChoice,
  listItemGroups,
  toggleItems,
} from '../../domain/custody/checkOff/choosing';
import { t } from '../../domain/language';
import RangeField from './RangeField';

// Chooses some of a holder's items, by vault, room or number.
const ItemChooser = ({ job, holder, itemIds, onChange }) => {
  const { rooms, places } = listItemGroups(job, holder);
  const chosen = new Set(itemIds);
  const renderGroups = (label, groups) => {
    const whole = groups.filter(group =>
      group.itemIds.every(id => chosen.has(id)),
    );
    return (
      <ChipGroup
        multiple
        label={label}
        options={groups.map(group => ({
          value: group.name,
          label: `${group.label} · ${group.itemIds.length}`,
        }))}
        value={whole.map(group => group.name)}
        onChange={names => {
          const tapped = groups.find(
            group => names.includes(group.name) !== whole.includes(group),
          );
          onChange(toggleItems(itemIds, tapped.itemIds));
        }}
      />
    );
  };

  return (
    <>
      <RangeField items={holder.items} itemIds={itemIds} onChange={onChange} />
      {places.length > 0 && renderGroups(t('By vault'), places)}
      {renderGroups(t('By room'), rooms)}
      <Row spread>
        <LabelValue
          label={t('Chosen')}
          value={describeChoice(holder.items, itemIds)}
        />
        <LinkButton
          label={t('Clear')}
          disabled={itemIds.length === 0}
          onPress={() => onChange([])}
        />
      </Row>
    </>
  );
};

export default ItemChooser;
