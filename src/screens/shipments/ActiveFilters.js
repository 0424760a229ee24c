import { Chip, Row } from '../../components';
import { formatShortDate } from '../../utils/dates';
import { ownerOptions, sourceOptions, whenOptions } from './filterOptions';

const OPTIONS = {
  everyone: ownerOptions,
  source: sourceOptions,
  when: whenOptions,
};

const ActiveFilters = ({ filters, defaults, onChange }) => {
  const active = Object.keys(OPTIONS).filter(
    name => filters[name] !== defaults[name],
  );
  return active.length === 0 ? null : (
    <Row wrap>
      {active.map(name => {
        const label =
          OPTIONS[name].find(option => option.value === filters[name])?.label ??
          formatShortDate(filters.date);
        return (
          <Chip
            key={name}
            icon="close"
            label={label}
            aria-label={`Remove the filter ${label}`}
            onPress={() => onChange({ ...filters, [name]: defaults[name] })}
          />
        );
      })}
    </Row>
  );
};

export default ActiveFilters;
