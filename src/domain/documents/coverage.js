import * as v from 'valibot';
import { groupBy } from '../collections.js';
import { crewName } from '../custody/parties.js';
import { id, instant } from '../records/fields.js';
import { compareText } from '../strings.js';
import { prose } from './content/paragraphs.js';
import { withoutBlanks } from './lines.js';
import { asTime, joined, phrase, withAside } from './phrase.js';
import { count, rows, shape, text } from './schemaParts.js';

// Whose phones an inventory covers, and whose it was signed without.

// What the signing phone knows of its colleagues' phones.
export const colleaguesSchema = v.optional(
  v.array(
    v.object({
      userId: id,
      heardAt: v.nullable(instant),
      isCurrent: v.boolean(),
    }),
  ),
  [],
);

export const coverageSchema = shape(
  { phones: rows({ name: text, items: count }) },
  { unheard: rows({ name: text }, { heardAt: instant }) },
);

export const freezeCoverage = (job, user, colleagues) => {
  const itemsByAuthor = groupBy(
    job.contents.all('items'),
    item => item.createdBy,
  );
  const findName = userId =>
    userId === user.id ? user.name : crewName(job, userId);
  const byName = (a, b) => compareText(a.name, b.name);
  const covered = new Set([
    user.id,
    ...itemsByAuthor.keys(),
    ...colleagues.filter(one => one.isCurrent).map(one => one.userId),
  ]);
  return withoutBlanks({
    phones: Array.from(covered, userId => ({
      name: findName(userId),
      items: itemsByAuthor.get(userId)?.length ?? 0,
    })).sort(byName),
    unheard: colleagues
      .filter(one => !one.isCurrent)
      .map(({ userId, heardAt }) => ({
        name: findName(userId),
        ...withoutBlanks({ heardAt }),
      }))
      .sort(byName),
  });
};

// Where several phones are concerned, the review says so at its top.
export const describeCoverage = ({ phones, unheard = [] }) => {
  const covered = phrase('coversPhones', {
    count: phones.length,
    phones: joined(
      ', ',
      phones.map(one =>
        withAside(one.name, phrase('itemCount', { count: one.items })),
      ),
    ),
  });
  const gaps = unheard.map(({ name, heardAt }) =>
    heardAt
      ? phrase('phoneLastHeard', { name, time: asTime(heardAt) })
      : phrase('phoneUnheard', { name }),
  );
  const isAlone = phones.length + gaps.length === 1;
  return [covered, ...gaps].map(sentence => ({
    ...prose(sentence),
    ...(!isAlone && { headline: sentence }),
  }));
};
