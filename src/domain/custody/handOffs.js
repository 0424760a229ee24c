import { ruleError } from '../errors/index.js';
import { english, t } from '../language/index.js';
import { inCreationOrder } from '../records/lists.js';
import { isRecorded } from './chain.js';
import { listExpectations } from './expectations.js';
import { findCustody, listLinksSince } from './holders.js';
import { isFinding } from './marks.js';
import { describeGiver, describeReceiver } from './parties.js';

export const eventNames = {
  pickup: english('Pickup'),
  transfer: english('Transfer'),
  delivery: english('Delivery'),
};

export const handOffName = handOff => t(eventNames[handOff.event]);

// Other hand-offs have since taken all that this one was to hand over.
const isOvertaken = (job, handOff) =>
  !listExpectations(job, handOff).hasWork ||
  listLinksSince(findCustody(job), handOff, describeGiver(job, handOff)).some(
    link => link.emptiesGiver && !handOff.followUp,
  );

export const isUnderWay = (job, handOff) =>
  handOff?.state === 'open' &&
  (isRecorded(handOff) || !isOvertaken(job, handOff));

// Those still being checked come before those that only lack a signature.
export const listOpenHandOffs = job => {
  const open = inCreationOrder(
    job.contents.all('handOffs').filter(handOff => isUnderWay(job, handOff)),
  );
  return [
    ...open.filter(handOff => !isRecorded(handOff)),
    ...open.filter(isRecorded),
  ];
};

export const currentHandOff = job => listOpenHandOffs(job)[0] ?? null;

const whyClosed = {
  signed: 'hand_off_signed',
  cancelled: 'hand_off_cancelled',
  open: 'hand_off_overtaken',
};

export const requireOpen = (job, handOffId) => {
  const handOff = job.contents.get('handOffs', handOffId);
  if (!isUnderWay(job, handOff)) {
    throw ruleError(whyClosed[handOff?.state] ?? 'hand_off_absent');
  }
  return handOff;
};

// Whether the receiver of an unsigned hand-off has since handed items on.
const isReliedOn = (job, handOff) =>
  listLinksSince(findCustody(job), handOff, describeReceiver(handOff)).some(
    link => link.handOff.id !== handOff.id && handOff.event !== 'delivery',
  );

export const cancelHandOff = (job, { handOffId }) => {
  const handOff = requireOpen(job, handOffId);
  if (isRecorded(handOff) && isReliedOn(job, handOff)) {
    throw ruleError('hand_off_relied_on');
  }
  const listOwn = type => job.contents.where(type, 'handOffId', handOffId);
  // Any other finding was unknown to whoever cancelled, and must not vanish.
  const seenIds = [
    ...listOwn('checks').filter(isFinding),
    ...listOwn('extras'),
  ].map(({ id }) => id);
  return [
    {
      type: 'handOffs',
      id: handOffId,
      fields: { state: 'cancelled', seenIds },
    },
  ];
};
