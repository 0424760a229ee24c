import { pick } from '../../collections.js';
import { accountTerms } from '../../custody/account.js';
import { listWithheldExtras } from '../../custody/extras.js';
import { checkOffGrid } from '../../custody/grid.js';
import { chainOfCustody } from '../../custody/history.js';
import { findCustody } from '../../custody/holders.js';
import { isFound, isHere, isNewlyShort } from '../../custody/line.js';
import { describeGiver, partyName } from '../../custody/parties.js';
import { withoutBlanks } from '../lines.js';
import { asDamage, ifAny, joined, phrase, withAside } from '../phrase.js';
import { nameRoll } from '../titles.js';
import { signedTerms } from './schema.js';
import { freezeWhereabouts } from './whereabouts.js';

// A hand-off as a snapshot holds it. `account` is from `accountForInventory`.

export const nameHandOff = ({ event }) => phrase(`event.${event}`);

export const nameLateFindings = ({ event }) =>
  phrase('lateSubject', { event: phrase(`eventInSentence.${event}`) });

// "33 listed = 12 received + 20 staying + 1 kept by the customer"
const reconcile = totals =>
  phrase('reconciliation', {
    count: totals.listed,
    terms: joined(
      ' + ',
      accountTerms.map(term => ifAny(`term.${term}`, totals[term])),
    ),
  });

const chooseMark = ({ result, term, stayReason }) => {
  if (result === 'staying') {
    return stayReason === 'kept' ? 'kept' : 'staying';
  }
  return result ?? (term === 'missing' || term === 'short' ? 'earlier' : term);
};

const freezeCell = entry => {
  const { item, result, findings } = entry;
  return withoutBlanks({
    tag: item.tagLabel,
    mark: chooseMark(entry),
    itemId: item.id,
    ...(result && {
      quantity: item.quantity > 1 && item.quantity,
      ...pick(entry, ['handed', 'found', 'lost', 'shortBy', 'place']),
      ...pick(entry, ['staying', 'stayReason']),
      method: result !== 'staying' && entry.method,
      damageIds: findings.map(({ id }) => id),
      wasKept: entry.dueLots.some(({ state }) => state === 'kept'),
    }),
  });
};

const sayShortage = (count, { quantity }) =>
  count === quantity
    ? phrase('missing')
    : phrase('shortOf', { count, quantity });

// The giver answers only for what they received.
export const sayNewLoss = ({ item, shortBy, shortBefore }) =>
  withAside(sayShortage(shortBy, item), ifAny('alreadyShort', shortBefore));

export const sayEarlierLoss = ({ item, shortBy }) =>
  phrase('sinceEarlier', { shortage: sayShortage(shortBy, item) });

// What is out of the ordinary about an item, as `[kind, phrase]`.
const listNotes = entry => {
  const { item, handed, found, lost, staying, shortBefore, findings } = entry;
  const { quantity } = item;
  return [
    lost > 0 && [isNewlyShort(entry) ? 'short' : 'missing', sayNewLoss(entry)],
    isFound(entry) && [
      'found',
      quantity > 1
        ? phrase('foundOfMissing', { count: found, missing: shortBefore })
        : phrase('foundAfterShortage'),
    ],
    entry.shortBy > 0 && lost === 0 && ['earlier', sayEarlierLoss(entry)],
    handed > 0 &&
      staying > 0 && [
        'part',
        joined(', ', [
          phrase('handedOf', { count: handed, quantity }),
          phrase(`stayCount.${entry.stayReason}`, { count: staying }),
        ]),
      ],
    entry.method === 'matched' && ['matched', phrase('matchedToExtra')],
    entry.result === 'damaged' && [
      'damaged',
      phrase('newDamage', {
        findings:
          joined(
            '; ',
            findings.map(finding => asDamage(finding, true)),
          ) || phrase('notDescribed'),
      }),
    ],
  ].filter(Boolean);
};

const describeExtra = ({ description, carriedFrom, deleted }) => {
  if (!carriedFrom) {
    return description;
  }
  const handOff = phrase(`eventInSentence.${carriedFrom}`);
  const extra = phrase('extraCarried', { description, handOff });
  return deleted ? phrase('notHandedOver', { extra }) : extra;
};

export const freezeExtras = (job, handOff, extras) =>
  [
    ...extras.filter(extra => !extra.staying),
    ...listWithheldExtras(job, handOff),
  ].map(extra => {
    const matchedItemId = !extra.deleted && extra.matchedItemId;
    return withoutBlanks({
      id: extra.id,
      description: describeExtra(extra),
      matchedItemId,
      tag: job.contents.get('items', matchedItemId)?.tagLabel,
      withheld: extra.deleted,
    });
  });

// A grid of numbers does not tell a customer which few of her goods came.
const freezeHandedOver = entries => {
  const here = entries.filter(isHere);
  return here.length * 2 > entries.length
    ? []
    : here.map(({ item, handed, fromPlace }) =>
        withoutBlanks({
          itemId: item.id,
          tag: item.tagLabel,
          name: item.name,
          count: handed,
          quantity: item.quantity,
          fromPlace,
        }),
      );
};

// One that the crew reported keeps its place when it is signed at last.
const findStep = (job, handOff) =>
  handOff.step ?? (findCustody(job).links.slice(-1)[0]?.step ?? 0) + 1;

export const freezeHandOff = (job, handOff, { entries, totals, extras }) => {
  const giver = describeGiver(job, handOff);
  const count = passes => entries.filter(passes).length;
  return {
    id: handOff.id,
    ...pick(handOff, signedTerms),
    fromKind: giver.kind,
    fromCompany: giver.company,
    storage: Boolean(handOff.storage),
    step: findStep(job, handOff),
    counts: {
      ...totals,
      damaged: count(entry => entry.result === 'damaged'),
      found: count(isFound),
    },
    reconciliation: reconcile(totals),
    whereabouts: freezeWhereabouts(entries),
    handedOver: freezeHandedOver(entries),
    sheets: checkOffGrid(job, { lines: entries, isWhole: true }).map(
      ({ roll, cells }) => ({
        roll: nameRoll(roll),
        cells: cells
          .filter(cell => !cell.unused)
          .map(({ line, tag }) =>
            line ? freezeCell(line) : { tag, mark: 'void' },
          ),
      }),
    ),
    noted: entries.flatMap(entry =>
      listNotes(entry).map(([kind, text]) => ({
        itemId: entry.item.id,
        tag: entry.item.tagLabel,
        name: entry.item.name,
        kind,
        text,
      })),
    ),
    extras: freezeExtras(job, handOff, extras),
  };
};

// Every hand-off before this sitting, less the one that it is about to sign.
export const freezeChain = (job, signingId) =>
  chainOfCustody(job)
    .filter(({ handOff }) => handOff.id !== signingId)
    .map(({ handOff, from, to, at, itemCount }) =>
      withoutBlanks({
        title: nameHandOff(handOff),
        from: partyName(from),
        to: partyName(to),
        at,
        itemCount,
        unsigned:
          handOff.unsigned &&
          phrase(`gap.${handOff.unsigned.reason}`, {
            event: phrase(`eventInSentence.${handOff.event}`),
            name: handOff.unsigned.name,
          }),
      }),
    );
