import { ListRow } from '../../components';
import { useCheckOff } from '../../store/handOffs';

const ExtraRow = ({ extra, onOpen }) => {
  const match = useCheckOff().job.contents.get('items', extra.matchedItemId);
  return (
    <ListRow
      chevron
      icon={match ? 'link-variant' : 'tag-off-outline'}
      title={extra.description}
      subtitle={match ? `Matched to ${match.tagLabel} ${match.name}` : 'No tag'}
      onPress={() => onOpen({ name: 'extra', extraId: extra.id })}
    />
  );
};

export default ExtraRow;
