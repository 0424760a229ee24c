import { useState } from 'react';
import {
  AppText,
  Checkbox,
  Icon,
  Notice,
  PillFooter,
  SearchField,
  showToast,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { likelyMatches } from '../../domain/custody/checkOff/rows';
import { countUnseen } from '../../domain/custody/extraEdits';
import { t } from '../../domain/language';
import {
  leaveExtra,
  matchExtra,
  removeExtra,
} from '../../store/actions/handOffs';
import { useChecked, useCheckOff, useCheckOffJob } from '../../store/handOffs';
import LineRow from './LineRow';
import MatchCount from './MatchCount';

const MOST_SHOWN = 5;

const MatchChoices = ({ extraId, onDone }) => {
  const { workspace, handOff, touch } = useCheckOff();
  const job = useCheckOffJob();
  const { extras } = useChecked(({ summary }) => summary());
  const [query, setQuery] = useState('');
  const matches = useChecked(({ whole }) => likelyMatches(whole(), query));
  const [counting, setCounting] = useState(null);
  const extra = extras.find(({ id }) => id === extraId);
  if (!extra) {
    return <AppText>{t('This piece was removed.')}</AppText>;
  }
  const matched = job.contents.get('items', extra.matchedItemId);
  const lines = matched ? [] : matches;
  const match = (itemId, count) =>
    matchExtra(workspace, handOff, { extraId, itemId, count });
  const choose = async (item, count) => {
    await match(item.id, count);
    touch(item.id);
    onDone();
    showToast(
      t('Matched to {tag} {name}.', {
        tag: item.tagLabel,
        name: translateItemName(item.name),
      }),
    );
  };
  if (counting) {
    return (
      <MatchCount
        line={counting}
        onMatch={count => choose(counting.item, count)}
        onBack={() => setCounting(null)}
      />
    );
  }

  return (
    <>
      <AppText variant="strong">{extra.description}</AppText>
      {matched ? (
        <Notice
          tone="success"
          message={t('Matched to {tag} {name}', {
            tag: matched.tagLabel,
            name: translateItemName(matched.name),
          })}
          action={{ label: t('Unmatch'), onPress: () => match(null) }}
        />
      ) : (
        <AppText variant="label">
          {lines.length > 0 || query
            ? t('Did it lose its tag? Tap the listed piece to match it.')
            : t(
                'No listed piece is unaccounted for, so it is recorded as extra.',
              )}
        </AppText>
      )}
      {!matched && (lines.length > MOST_SHOWN || query !== '') && (
        <SearchField
          label={t('Tag, name or room')}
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
          onPress={() =>
            countUnseen(line) > 1 ? setCounting(line) : choose(line.item)
          }
        />
      ))}
      {extra.carriedFrom && !matched && (
        <Checkbox
          label={t('It stays behind, and is not missing')}
          value={extra.staying}
          onChange={staying =>
            leaveExtra(workspace, handOff, { extraId, staying })
          }
        />
      )}
      <PillFooter
        secondary={{
          label: t('Remove'),
          onPress: () =>
            removeExtra(workspace, handOff, { extraId }).then(onDone),
        }}
        primary={{
          label: matched ? t('Done') : t('Keep as extra'),
          onPress: onDone,
        }}
      />
    </>
  );
};

export default MatchChoices;
