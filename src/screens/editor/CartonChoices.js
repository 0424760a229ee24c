import { Card } from '../../components';
import { usualContents } from '../../domain/catalog';
import { contentsList, withCartonSize } from '../../domain/inventory/itemForm';
import ShortChipGroup from '../damage/ShortChipGroup';

const CartonChoices = ({ form, catalog, change }) => {
  const contents = contentsList(form);
  const offered = new Set([...usualContents(form.room), ...contents]);
  const chooseSize = id =>
    change(now =>
      withCartonSize(
        now,
        catalog.entryOf(id),
        catalog.entryOf(now.catalogItemId),
      ),
    );

  return (
    <Card>
      <ShortChipGroup
        label="Size"
        moreLabel="More sizes"
        first={6}
        options={catalog.cartonSizes.map(entry => ({
          value: entry.id,
          label: (entry.short ?? entry.name).replace(/^Carton | ctn$/, ''),
        }))}
        value={form.catalogItemId}
        onChange={chooseSize}
      />
      <ShortChipGroup
        multiple
        label="Contents"
        moreLabel="More contents"
        first={9}
        options={Array.from(offered, word => ({ value: word, label: word }))}
        value={contents}
        onChange={words => change({ contents: words.join(', ') })}
      />
    </Card>
  );
};

export default CartonChoices;
