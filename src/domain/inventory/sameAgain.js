import { sumBy } from '../collections.js';
import { sortByTag } from '../tags/labels.js';
import { pickKind } from './itemForm.js';
import { splitPartName } from './parts.js';

// What "Same again" repeats: the last item as it is now, corrections included.
export const findLastKind = ({ contents }, { last }) => {
  const item = last && contents.get('items', last.itemId);
  if (!item || item.deleted) {
    return last?.kind;
  }
  const set = item.setId
    ? sortByTag(contents.where('items', 'setId', item.setId))
    : [item];
  const parts = set.map(({ name }) => splitPartName(name).part);
  return last.kind.parts.length > 0 && parts.every(Boolean)
    ? {
        ...pickKind(item),
        name: splitPartName(item.name).name,
        cubicFeet: sumBy(set, part => part.cubicFeet),
        parts,
        allParts: parts,
      }
    : pickKind(item);
};

// A packer that a line named is repeated with its item, and for that item only.
export const withLastKind = (job, form) => ({
  ...form,
  ...findLastKind(job, form),
  ...(form.last.packedBy && {
    packedBy: form.last.packedBy,
    usualPacker: form.packedBy,
  }),
});
