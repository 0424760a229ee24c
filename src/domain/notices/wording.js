import { translateItemName } from '../catalog/translate.js';
import { crewName } from '../custody/parties.js';
import { t } from '../language/index.js';

// An import has no author.
export const nameAuthor = (job, userId) =>
  userId ? crewName(job, userId) : t('The office');

export const nameAuthors = (job, versions) =>
  Array.from(new Set(versions.map(({ by }) => nameAuthor(job, by)))).join(', ');

export const nameItem = item =>
  `${item.tagLabel} ${translateItemName(item.name)}`;

export const findItem = ({ contents }, record) =>
  record.itemId ? contents.get('items', record.itemId) : record;

export const openItem = item => ({
  label: t('Open {tag}', { tag: item.tagLabel }),
  route: 'ItemEditor',
  params: { itemId: item.id },
});
