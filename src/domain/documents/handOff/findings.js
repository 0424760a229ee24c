import { itemTimeline, lastSighting } from '../../custody/history.js';
import { isIn, isSameParty } from '../../custody/lots.js';
import { describeGiver, partyName } from '../../custody/parties.js';
import { freezeDamage, freezeLine, withoutBlanks } from '../lines.js';
import { joined, phrase } from '../phrase.js';
import {
  freezeExtras,
  nameHandOff,
  sayEarlierLoss,
  sayNewLoss,
} from './facts.js';

// A hand-off's share of an exception report.

export const noFindings = { missing: [], damaged: [], extras: [] };

const listLosers = ({ lots }) =>
  lots.filter(isIn('missing')).map(lot => lot.party);

// Of a quantity, what reached somebody else is not the part that was lost.
const couldSeeLoss = ({ to }, answerable) =>
  !to ||
  (to.kind !== 'customer' && answerable.some(party => isSameParty(party, to)));

// The origin condition is the signed one, not what the item says today.
export const freezeFindings = (job, handOff, account, signedLines) => {
  const giver = describeGiver(job, handOff);
  const nameStep = ({ handOffId }) =>
    handOffId
      ? nameHandOff(job.contents.get('handOffs', handOffId))
      : phrase('listed');

  const freezeEntry = (entry, answerable, finding) => {
    const { item } = entry;
    const origin = signedLines.get(item.id) ?? freezeLine(job, item);
    const timeline = itemTimeline(job, item.id).filter(
      step => step.handOffId !== handOff.id,
    );
    const sighting =
      finding &&
      lastSighting(timeline.filter(step => couldSeeLoss(step, answerable)));
    return withoutBlanks({
      itemId: item.id,
      tag: item.tagLabel,
      name: item.name,
      room: item.room,
      custody: [...new Set(answerable.map(partyName))].join('; '),
      lastSeen: finding && {
        title: joined(', ', [
          nameStep(sighting),
          sighting.method && phrase(`method.${sighting.method}`),
        ]),
        by: sighting.by,
        at: sighting.at,
      },
      origin: origin.damages,
      photos: origin.photos,
      earlier: timeline
        .filter(step => step.handOffId)
        .flatMap(step =>
          step.damages.map(damage => ({
            ...freezeDamage(job, damage),
            title: nameStep(step),
            at: step.at,
            custody: step.custody,
          })),
        ),
      finding,
      findings:
        !finding && entry.findings.map(found => freezeDamage(job, found)),
    });
  };

  const freezeLoss = entry => {
    if (entry.lost > 0) {
      return freezeEntry(entry, [giver], sayNewLoss(entry));
    }
    // The customer must hear of a loss, wherever on the way it happened.
    return entry.shortBy > 0 && handOff.event === 'delivery'
      ? freezeEntry(entry, listLosers(entry), sayEarlierLoss(entry))
      : [];
  };

  return {
    missing: account.entries.flatMap(freezeLoss),
    // What turns up damaged was last with whoever lost it, not with its finder.
    damaged: account.entries
      .filter(entry => entry.result === 'damaged')
      .map(entry =>
        freezeEntry(
          entry,
          entry.found === entry.handed ? listLosers(entry) : [giver],
        ),
      ),
    extras: freezeExtras(job, handOff, account.extras).filter(
      extra => !extra.matchedItemId,
    ),
  };
};

const sayLateFinding = ({ kind, record, item }) =>
  ({
    short: () =>
      phrase('late.short', { count: record.shortBy, quantity: item.quantity }),
    extra: () => phrase('late.extra', { description: record.description }),
  })[kind]?.() ?? phrase(`late.${kind}`);

// What the receipt says of the item, to set beside the late finding.
const sayOnReceipt = ({ item, link }) => {
  const check = link.handOff.checks.find(({ itemId }) => itemId === item?.id);
  if (!check) {
    return phrase(link.stay ? 'cell.staying' : 'notOnReceipt');
  }
  if (check.result === 'missing') {
    return phrase('missing');
  }
  return check.shortBy
    ? phrase('shortOf', { count: check.shortBy, quantity: item.quantity })
    : phrase('received');
};

export const freezeLateFindings = (job, findings) =>
  findings.map(finding => {
    const { id, kind, record, item, watch, by, createdAt } = finding;
    return withoutBlanks({
      id,
      kind,
      itemId: item?.id,
      tag: item?.tagLabel,
      name: item?.name ?? record.description,
      custody: partyName(watch),
      onReceipt: sayOnReceipt(finding),
      finding: sayLateFinding(finding),
      findings: kind === 'damage' && [freezeDamage(job, record)],
      by,
      at: createdAt,
    });
  });
