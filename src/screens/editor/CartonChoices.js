import { Card } from '../../components';
import { usualContents } from '../../domain/catalog';
import {
  translateContents,
  translateShortName,
} from '../../domain/catalog/translate';
import { contentsList, withCartonSize } from '../../domain/inventory/itemForm';
import { t } from '../../domain/language';
import { capitalised } from '../../domain/strings';
import ShortChipGroup from '../damage/ShortChipGroup';

// Under Size, the word for a carton goes without saying.
const nameSize = entry =>
  capitalised(
    translateShortName(entry).replace(/^Carton | ctn$|^Caja (de )?/, ''),
  );

const CartonChoices = ({ form, catalog, change }) => {
  const contents = contentsList(form);
  const offered = new Set([...usualContents(form.room), ...contents]);
  const chooseSize = id =>
    change(now =>
      withCartonSize(
        now,
        catalog.findEntry(id),
        catalog.findEntry(now.catalogItemId),
      ),
    );

  return (
    <Card>
      <ShortChipGroup
        label={t('Size')}
        moreLabel={t('More sizes')}
        first={6}
        options={catalog.cartonSizes.map(entry => ({
          value: entry.id,
          label: nameSize(entry),
        }))}
        value={form.catalogItemId}
        onChange={chooseSize}
      />
      <ShortChipGroup
        multiple
        label={t('Contents')}
        moreLabel={t('More contents')}
        first={9}
        options={Array.from(offered, word => ({
          value: word,
          label: translateContents(word),
        }))}
        value={contents}
        onChange={words => change({ contents: words.join(', ') })}
      />
    </Card>
  );
};

export default CartonChoices;
