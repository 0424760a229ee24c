import { conditions, locations } from '../damage/codes.js';
import {
  listStandingInventories,
  lockingDocuments,
} from '../records/signedDocuments.js';
import { formatTag, runLabel, sortByTag } from '../tags/labels.js';
import { listStandingVoids, rollsOfJob, tallyRoll } from '../tags/tally.js';
import { disassemblyCodes, packingCodes, proGearCodes } from './lineFields.js';
import { freezeLine, withoutBlanks } from './lines.js';
import { asReason, phrase } from './phrase.js';
import { nameRoll } from './titles.js';

export const freezeLegend = () => ({
  conditions: conditions
    .map(({ code }) => code)
    .sort()
    .map(code => [code, phrase(`condition.${code}`)]),
  locations: [...locations]
    .sort((a, b) => a.number - b.number)
    .map(({ number, word }) => [String(number), phrase(`location.${word}`)]),
  other: [
    ...Object.entries({
      packedBy: packingCodes,
      disassembledBy: disassemblyCodes,
      proGear: proGearCodes,
    }).flatMap(([field, codes]) =>
      Object.entries(codes).map(([choice, code]) => [
        code,
        phrase(`${field}.${choice}`),
      ]),
    ),
    ['HV', phrase('field.highValue')],
  ],
});

export const freezeInventory = job => ({
  lines: sortByTag([
    ...job.contents.all('items'),
    ...listStandingVoids(job),
  ]).map(record =>
    record.reason && !record.name
      ? {
          tag: record.tagLabel,
          voided: record.itemName
            ? phrase('deletedItemVoid', { reason: asReason(record.reason) })
            : record.reason,
        }
      : freezeLine(job, record),
  ),
  rolls: rollsOfJob(job)
    .map(roll => tallyRoll(job, roll))
    .filter(({ firstNo }) => firstNo !== null)
    .map(({ roll, firstNo, lastNo, used, voided, gaps }) => ({
      name: nameRoll(roll),
      first: formatTag(roll, firstNo),
      last: formatTag(roll, lastNo),
      used,
      voided,
      unaccounted: gaps.map(gap => runLabel(roll, gap)).join(', '),
    })),
});

// A new whole inventory names those that it replaces. It also supersedes every
// report of changes that this phone has seen, and no other.
export const freezeReplacement = (job, changes) =>
  withoutBlanks({
    replaces: listStandingInventories(job.contents.all('documents')).map(
      ({ id, contentHash, signedAt }) => ({
        documentId: id,
        contentHash,
        signedAt,
      }),
    ),
    supersededIds: lockingDocuments(job).map(({ id }) => id),
    changes,
  });
