import { Keyboard, View } from 'react-native';
import { AppText, Card, ListRow, SearchField } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import {
  listMatches,
  readLine,
  withLineAsName,
  withPickedEntry,
} from '../../domain/inventory/lineForms';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import LineItems from './LineItems';

const CatalogSearch = ({ ref, job, form, catalog, change, error, photos }) => {
  const typed = form.query.trim();
  const items = readLine(form.query, catalog);
  const matches = typed ? listMatches(typed, items, catalog) : [];
  const choose = how => {
    Keyboard.dismiss();
    change(how);
  };
  const isNameError = error?.field === 'name' && !form.name;
  const isLineError = typed !== '' && error?.field !== 'room';

  return (
    <>
      <SearchField
        ref={ref}
        label={t('Search the catalog or name it')}
        placeholder={t('Search, or say “two lamps, one dented”')}
        value={form.query}
        error={isNameError || isLineError ? error?.message : undefined}
        onChange={query => change({ query })}
      />
      {typed !== '' && (
        <>
          <LineItems
            job={job}
            form={form}
            items={items}
            catalog={catalog}
            change={change}
            photos={photos}
            onOpen={choose}
          />
          {matches.length > 0 && (
            <AppText variant="label">{t('Or pick from the catalog')}</AppText>
          )}
          <Card flush>
            <View role="group" aria-label={t('Matches')}>
              {matches.map(entry => (
                <ListRow
                  key={entry.id}
                  icon={entry.icon ?? 'cube-outline'}
                  title={translateItemName(entry.name)}
                  label={translateItemName(entry.name)}
                  onPress={() =>
                    choose(now => withPickedEntry(job, now, entry, catalog))
                  }
                />
              ))}
            </View>
            {typed.length <= limits.name && (
              <ListRow
                icon="pencil-outline"
                title={t('Use “{typed}”', { typed })}
                label={t('Use “{typed}”', { typed })}
                onPress={() => choose(now => withLineAsName(now, catalog))}
              />
            )}
          </Card>
        </>
      )}
    </>
  );
};

export default CatalogSearch;
