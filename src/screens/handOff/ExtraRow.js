import { ListRow } from '../../components';
import { useChecked } from '../../store/handOffs';

const ExtraRow = ({ extra, onOpen }) => {
  const match = useChecked(({ job }) =>
    job.contents.get('items', extra.matchedItemId),
  );
  const untagged = [
    'No tag',
    extra.carriedFrom && `logged at ${extra.carriedFrom}`,
    extra.staying && 'staying',
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      chevron
      icon={match ? 'link-variant' : 'tag-off-outline'}
      title={extra.description}
      subtitle={match ? `Matched to ${match.tagLabel} ${match.name}` : untagged}
      onPress={() => onOpen({ name: 'extra', extraId: extra.id })}
    />
  );
};

export default ExtraRow;
