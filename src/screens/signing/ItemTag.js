import { TagSticker } from '../../components';

// An item's tag in the colour of its roll.
const ItemTag = ({ job, itemId, tag, voided }) => {
  const rollId = job.contents.get('items', itemId)?.tagRollId;
  const colour = job.directory.get('tagRolls', rollId)?.colour;
  return <TagSticker label={tag} colour={colour} voided={voided} />;
};

export default ItemTag;
