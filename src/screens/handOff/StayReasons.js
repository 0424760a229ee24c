import { ChipGroup } from '../../components';
import { stayReasonNames } from '../../domain/custody/checkOff/wording';
import { stayReasons } from '../../domain/custody/starting';

const StayReasons = ({ event, ...group }) => (
  <ChipGroup
    options={stayReasons[event].map(value => ({
      value,
      label: stayReasonNames[value],
    }))}
    {...group}
  />
);

export default StayReasons;
