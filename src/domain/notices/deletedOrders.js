import { listDeletions } from '../merge/deletions.js';
import { isFirstVersion } from '../records/versions.js';
import { compareText } from '../strings.js';
import { fold } from '../words.js';
import { nameAuthor } from './wording.js';

// Release 0.2.0 kept only a record's last edit, which was its deletion.
const findDeletion = order =>
  listDeletions(order)
    .filter(version => !isFirstVersion(version))
    .pop() ?? { by: order.updatedBy, at: order.updatedAt };

// `{ order, deleter, at }`, the latest deletion first.
export const listDeletedOrders = (directory, query = '') => {
  const wanted = fold(query).trim();
  return directory
    .everything('shipments')
    .filter(order => order.deleted && !order.joinedInto)
    .filter(({ number, customerName }) =>
      fold(`${number} ${customerName}`).includes(wanted),
    )
    .map(order => {
      const { by, at } = findDeletion(order);
      return { order, deleter: nameAuthor({ directory }, by), at };
    })
    .sort((a, b) => compareText(b.at, a.at));
};
