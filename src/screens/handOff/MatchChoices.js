import { useState } from 'react';
import {
  AppText,
  Icon,
  Notice,
  PillFooter,
  SearchField,
  showToast,
} from '../../components';
import { likelyMatches } from '../../domain/custody/checkOff/rows';
import { dropExtra, matchExtraTo } from '../../store/actions/handOffs';
import { useChecked, useCheckOff, useCheckOffJob } from '../../store/handOffs';
import LineRow from './LineRow';

const MOST_SHOWN = 5;

const MatchChoices = ({ extraId, onDone }) => {
  const { workspace, handOff, touch } = useCheckOff();
  const job = useCheckOffJob();
  const { extras } = useChecked(({ summary }) => summary());
  const [query, setQuery] = useState('');
  const matches = useChecked(({ whole }) => likelyMatches(whole(), query));
  const extra = extras.find(({ id }) => id === extraId);
  if (!extra) {
    return <AppText>This piece was removed.</AppText>;
  }
  const matched = job.contents.get('items', extra.matchedItemId);
  const lines = matched ? [] : matches;
  const match = itemId => matchExtraTo(workspace, handOff, { extraId, itemId });
  const choose = async item => {
    await match(item.id);
    touch(item.id);
    onDone();
    showToast(`Matched to ${item.tagLabel} ${item.name}.`);
  };

  return (
    <>
      <AppText variant="strong">{extra.description}</AppText>
      {matched ? (
        <Notice
          tone="success"
          message={`Matched to ${matched.tagLabel} ${matched.name}`}
          action={{ label: 'Unmatch', onPress: () => match(null) }}
        />
      ) : (
        <AppText variant="label">
          {lines.length > 0 || query
            ? 'Did it lose its tag? Tap the listed piece to match it.'
            : 'No listed piece is unaccounted for, so it is recorded as extra.'}
        </AppText>
      )}
      {!matched && (lines.length > MOST_SHOWN || query !== '') && (
        <SearchField
          label="Tag, name or room"
          value={query}
          onChange={setQuery}
        />
      )}
      {lines.slice(0, MOST_SHOWN).map(line => (
        <LineRow
          key={line.item.id}
          plain
          line={line}
          right={<Icon name="link-variant" />}
          onPress={() => choose(line.item)}
        />
      ))}
      <PillFooter
        secondary={{
          label: 'Remove',
          onPress: () =>
            dropExtra(workspace, handOff, { extraId }).then(onDone),
        }}
        primary={{ label: matched ? 'Done' : 'Keep as extra', onPress: onDone }}
      />
    </>
  );
};

export default MatchChoices;
