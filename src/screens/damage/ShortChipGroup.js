import { useState } from 'react';
import { Chip, ChipGroup } from '../../components';

// Shows the first options and any that are chosen. "More…" shows the rest.
const ShortChipGroup = ({ options, first, moreLabel, ...group }) => {
  const [showsAll, setShowsAll] = useState(false);
  const chosen = [group.value].flat();
  const shown = options.filter(
    (option, at) => showsAll || at < first || chosen.includes(option.value),
  );
  return (
    <ChipGroup options={shown} {...group}>
      {shown.length < options.length && (
        <Chip
          label="More…"
          aria-label={moreLabel}
          onPress={() => setShowsAll(true)}
        />
      )}
    </ChipGroup>
  );
};

export default ShortChipGroup;
