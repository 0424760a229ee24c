import { ChipGroup } from '../../components';
import { stayReasonNames } from '../../domain/custody/checkOff/wording';
import { stayReasons } from '../../domain/custody/starting';
import { t } from '../../domain/language';

const StayReasons = ({ event, ...group }) => (
  <ChipGroup
    options={stayReasons[event].map(value => ({
      value,
      label: t(stayReasonNames[value]),
    }))}
    {...group}
  />
);

export default StayReasons;
