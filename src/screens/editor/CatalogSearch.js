import { useMemo } from 'react';
import { Keyboard, View } from 'react-native';
import { Card, ListRow, SearchField } from '../../components';
import { withEntry, withFreeText } from '../../domain/inventory/itemForm';
import { nameWithTypedWords } from '../../domain/inventory/naming';
import { limits } from '../../domain/limits';

const MOST_MATCHES = 10;

const CatalogSearch = ({ form, catalog, change, error }) => {
  const typed = form.query.trim();
  const matches = useMemo(
    () =>
      typed && typed.length <= limits.name
        ? catalog.search(typed).slice(0, MOST_MATCHES)
        : [],
    [catalog, typed],
  );
  const choose = how => {
    Keyboard.dismiss();
    change(how);
  };
  const pick = entry => {
    const name = nameWithTypedWords(entry, typed, catalog.search);
    choose(now => withEntry(now, entry, name));
  };

  return (
    <>
      <SearchField
        label="Search the catalogue or name it"
        value={form.query}
        error={
          error?.field === 'name' && !form.name ? error.message : undefined
        }
        onChange={query => change({ query })}
      />
      {typed !== '' && (
        <Card flush>
          <ListRow
            icon="pencil-outline"
            title={`Use “${typed}”`}
            onPress={() => choose(withFreeText)}
            label={`Use “${typed}”`}
          />
          <View role="group" aria-label="Matches">
            {matches.map(entry => (
              <ListRow
                key={entry.id}
                icon={entry.icon ?? 'cube-outline'}
                title={entry.name}
                label={entry.name}
                onPress={() => pick(entry)}
              />
            ))}
          </View>
        </Card>
      )}
    </>
  );
};

export default CatalogSearch;
