import { ListRow } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { english, t } from '../../domain/language';
import { useChecked } from '../../store/handOffs';

const LOGGED_AT = {
  pickup: english('logged at pickup'),
  transfer: english('logged at transfer'),
  delivery: english('logged at delivery'),
};

const ExtraRow = ({ extra, onOpen }) => {
  const match = useChecked(({ job }) =>
    job.contents.get('items', extra.matchedItemId),
  );
  const untagged = [
    t('No tag'),
    extra.carriedFrom && t(LOGGED_AT[extra.carriedFrom]),
    extra.staying && t('staying'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      chevron
      icon={match ? 'link-variant' : 'tag-off-outline'}
      title={extra.description}
      subtitle={
        match
          ? t('Matched to {tag} {name}', {
              tag: match.tagLabel,
              name: translateItemName(match.name),
            })
          : untagged
      }
      onPress={() => onOpen({ name: 'extra', extraId: extra.id })}
    />
  );
};

export default ExtraRow;
