import { ListRow } from '../../components';
import { useCheckOff } from '../../store/handOffs';

const ExtraRow = ({ extra, onOpen }) => {
  const match = useCheckOff().job.contents.get('items', extra.matchedItemId);
  const untagged = extra.carriedFrom
    ? `No tag · logged at ${extra.carriedFrom}`
    : 'No tag';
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
