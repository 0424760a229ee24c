import { renumberEdits } from '../inventory/sets.js';
import { t } from '../language/index.js';
import {
  listDeletions,
  listRevivingWork,
  listUnseenWork,
} from '../merge/deletions.js';
import { describeFields } from '../merge/describeChange.js';
import { createWorkFinder, listEdits } from '../merge/work.js';
import { isClosed } from '../orders/statuses.js';
import { isLive } from '../records/lists.js';
import { isContentType } from '../records/types.js';
import { rollName, rollsOnJob } from '../tags/rolls.js';
import { findItem, nameAuthors, nameItem, openItem } from './wording.js';

const restoredTitles = {
  shipments: () => t('This order was deleted, and is back'),
  tagRolls: (_, roll) =>
    t('{name} was deleted, and is back', { name: rollName(roll) }),
  items: item => t('{name} was deleted, and is back', { name: nameItem(item) }),
  damages: item =>
    t('Damage on {name} was deleted, and is back', { name: nameItem(item) }),
};

const deletedTitles = {
  items: item =>
    t('{name} was deleted while it was being changed', {
      name: nameItem(item),
    }),
  damages: item =>
    t('Damage on {name} was deleted while it was being changed', {
      name: nameItem(item),
    }),
};

const explainReturn = (job, deletions, work) => {
  if (deletions.length === 0 || work.length === 0) {
    return t('Work arrived that the person who deleted it had not seen.');
  }
  const deleter = nameAuthors(job, deletions);
  return work.some(({ type }) => type === 'documents')
    ? t('{deleter} deleted it, but it is on signed paperwork.', { deleter })
    : t('{deleter} deleted it without seeing what {authors} had added.', {
        deleter,
        authors: nameAuthors(job, work),
      });
};

const describeRestored = (job, type, record, findWork) => {
  const deletions = listDeletions(record);
  const item = isContentType(type) && findItem(job, record);
  const work = listRevivingWork(type, record, findWork);
  return {
    key: `restored/${record.id}/${deletions[0]?.id}`,
    icon: 'restore',
    title: restoredTitles[type](item, record),
    message: explainReturn(job, deletions, work),
    action: item ? openItem(item) : undefined,
    dismissible: true,
  };
};

const describeLostEdits = (job, type, record) => {
  const edits = listUnseenWork(record, listEdits(record));
  const item = findItem(job, record);
  if (edits.length === 0 || !item) {
    return [];
  }
  const fields = Object.fromEntries(
    edits.map(({ name }) => [name, record[name]]),
  );
  const restore = one => ({
    type: one === item ? 'items' : type,
    id: one.id,
    fields: { deleted: false },
  });
  return {
    key: `deleted/${record.id}/${edits[edits.length - 1].id}`,
    tone: 'warning',
    icon: 'delete-alert-outline',
    title: deletedTitles[type](item),
    message: [
      t('{deleter} deleted it without seeing a change by {authors}.', {
        deleter: nameAuthors(job, listDeletions(record)),
        authors: nameAuthors(job, edits),
      }),
      ...describeFields(job.directory, fields),
    ].join('\n'),
    action: !isClosed(job.shipment) && {
      label: t('Bring it back'),
      edits: [
        ...Array.from(new Set([record, item]), restore),
        ...(item.deleted ? renumberEdits(job, [item], { deleted: false }) : []),
      ],
    },
    dismissible: true,
  };
};

export const findDeletionNotices = job => {
  const { shipment, contents } = job;
  const findWork = createWorkFinder(type => contents.everything(type));
  const describe = type => record => {
    if (record.deleted) {
      return record.versions ? describeLostEdits(job, type, record) : [];
    }
    const isShown =
      record.restored &&
      (!isContentType(type) || isLive(findItem(job, record)));
    return isShown ? describeRestored(job, type, record, findWork) : [];
  };
  return [
    ...(shipment.deleted ? [] : [shipment]).flatMap(describe('shipments')),
    ...rollsOnJob(job).flatMap(describe('tagRolls')),
    ...['items', 'damages'].flatMap(type =>
      contents
        .everything(type)
        .filter(record => record.deleted || record.restored)
        .flatMap(describe(type)),
    ),
  ];
};
