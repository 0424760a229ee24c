import {
  describeItemCustody,
  itemTimeline,
  partyName,
} from '../custody/index.js';
import { translateDamage } from '../damage/index.js';
import { t } from '../language/index.js';
import { sortByTag } from '../tags/labels.js';

export const describeDamages = damages =>
  damages
    .map(damage =>
      [translateDamage(damage), damage.note].filter(Boolean).join(', '),
    )
    .join('; ');

const describeResult = ({ kind, result, shortBy }) => {
  if (shortBy > 0) {
    return t('{count} short', { count: shortBy });
  }
  const words = {
    present: t('no new damage'),
    missing: t('missing'),
    staying: t('kept by the customer'),
  };
  return kind === 'listed' ? t('no damage noted') : words[result];
};

/** A line for each step in an item's history, to set beside a customer's word. */
export const describeCrewRecord = (job, item) =>
  itemTimeline(job, item.id).map(step => {
    const isDamageAlone = step.damages.length > 0 && !step.shortBy;
    const facts = [
      !isDamageAlone && describeResult(step),
      describeDamages(step.damages),
    ].filter(Boolean);
    const title = t(step.title);
    return facts.length > 0 ? `${title}: ${facts.join('; ')}` : title;
  });

const isLoss = ({ result, lost, shortBy }) =>
  result === 'missing' || (lost ?? shortBy) > 0;

const describeStep = ({ title, at, handOffId }) => ({
  step: title && t(title),
  at,
  handOffId,
});

function listItemFindings(job, item) {
  const steps = itemTimeline(job, item.id).filter(
    ({ kind }) => kind === 'handOff' || kind === 'late',
  );
  const damage = steps
    .filter(step => step.damages.length > 0)
    .map(step => ({
      ...describeStep(step),
      kind: 'damage',
      custodian: step.custody,
      count: 1,
      description: describeDamages(step.damages),
    }));
  const losses = describeItemCustody(job, item)
    .lots.filter(({ state }) => state === 'missing')
    .map(({ party, count, handOffId }) => ({
      ...describeStep(
        steps.find(step => step.handOffId === handOffId) ??
          steps.find(isLoss) ??
          {},
      ),
      kind: 'loss',
      custodian: partyName(party),
      count,
      description:
        count < item.quantity
          ? t('{count} of {quantity} missing', {
              count,
              quantity: item.quantity,
            })
          : t('Missing'),
    }));
  return [...losses, ...damage].map(finding => ({ ...finding, item }));
}

/**
 * New damage, and losses that have not been found again, each as `{ kind, item,
 * custodian, count, description, step, at }`. `custodian` had the item when it
 * happened, and `step` is the hand-off at which it was noticed.
 */
export const listFindings = job =>
  job.contents.hasAny('handOffs')
    ? sortByTag(job.contents.everything('items')).flatMap(item =>
        listItemFindings(job, item),
      )
    : [];
