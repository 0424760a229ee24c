import { useState } from 'react';
import { AppText, Card, Checkbox, SearchField } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { itemMatcher } from '../../domain/inventory/itemMatcher';
import { t } from '../../domain/language';
import { sortByTag } from '../../domain/tags/labels';

const MOST_MATCHES = 6;

const ItemChooser = ({ job, value: chosenIds, onChange }) => {
  const [query, setQuery] = useState('');
  const items = sortByTag(job.contents.all('items'));
  const matches = query.trim() === '' ? [] : items.filter(itemMatcher(query));
  const offered = matches.slice(0, MOST_MATCHES);
  const shown = [
    ...offered,
    ...items.filter(
      item => chosenIds.includes(item.id) && !offered.includes(item),
    ),
  ];

  return (
    <Card title={t('Which items')}>
      <SearchField
        label={t('Find an item by tag or name')}
        value={query}
        onChange={setQuery}
      />
      {shown.map(({ id, tagLabel, name }) => (
        <Checkbox
          key={id}
          label={`${tagLabel} ${translateItemName(name)}`}
          value={chosenIds.includes(id)}
          onChange={isOn =>
            onChange(
              isOn
                ? [...chosenIds, id]
                : chosenIds.filter(other => other !== id),
            )
          }
        />
      ))}
      <AppText variant="label">
        {matches.length > offered.length
          ? t('More items match. Add a word or the tag.')
          : t('Choose none for something that is not on the inventory.')}
      </AppText>
    </Card>
  );
};

export default ItemChooser;
