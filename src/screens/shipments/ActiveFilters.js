import { Chip, Row } from '../../components';
import { t } from '../../domain/language';
import { formatShortDate } from '../../utils/dates';
import {
  listOwnerOptions,
  listSourceOptions,
  listWhenOptions,
} from './filterOptions';

const OPTIONS = {
  everyone: listOwnerOptions,
  source: listSourceOptions,
  when: listWhenOptions,
};

const ActiveFilters = ({ filters, defaults, onChange }) => {
  const active = Object.keys(OPTIONS).filter(
    name => filters[name] !== defaults[name],
  );
  return active.length === 0 ? null : (
    <Row wrap>
      {active.map(name => {
        const label =
          OPTIONS[name]().find(option => option.value === filters[name])
            ?.label ?? formatShortDate(filters.date);
        return (
          <Chip
            key={name}
            icon="close"
            label={label}
            aria-label={t('Remove the filter {label}', { label })}
            onPress={() => onChange({ ...filters, [name]: defaults[name] })}
          />
        );
      })}
    </Row>
  );
};

export default ActiveFilters;
