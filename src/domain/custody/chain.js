import { compareText } from '../strings.js';
import { readGiver, describeReceiver } from './parties.js';

// A hand-off moves items once both parties have signed it. It also does when
// one would not sign and the crew sealed a report, though it then stays open.
export const isRecorded = ({ state, unsigned }) =>
  state === 'signed' || (state === 'open' && Boolean(unsigned));

// Version 0.2.0 signed no step: each hand-off named the one before it.
const measureSteps = (recorded, findHandOff) => {
  const steps = new Map(
    recorded.filter(({ step }) => step).map(one => [one, one.step]),
  );
  for (const handOff of recorded) {
    const unmeasured = new Set();
    let at = handOff;
    while (at && !steps.has(at) && !unmeasured.has(at)) {
      unmeasured.add(at);
      at = findHandOff(at.previousId);
    }
    let step = (steps.get(at) ?? 0) + unmeasured.size;
    unmeasured.forEach(later => steps.set(later, step--));
  }
  return steps;
};

const readTime = ({ completedAt, unsigned }) => completedAt ?? unsigned.at;

// The recorded hand-offs, first to last, each as a link:
//   { handOff, step, giver, receiver, at }
// A step is one more than any that the signing phone had seen, so the order
// holds whatever the clocks say and whichever record arrives first.
export const listLinks = handOffs => {
  const recorded = handOffs.filter(isRecorded);
  const byId = new Map(recorded.map(handOff => [handOff.id, handOff]));
  const findHandOff = id => byId.get(id);
  const steps = measureSteps(recorded, findHandOff);
  return recorded
    .map(handOff => ({
      handOff,
      step: steps.get(handOff),
      giver: readGiver(handOff, findHandOff),
      receiver: describeReceiver(handOff),
      at: readTime(handOff),
    }))
    .sort(
      (a, b) =>
        a.step - b.step ||
        Number(!a.handOff.followUp) - Number(!b.handOff.followUp) ||
        Date.parse(a.at) - Date.parse(b.at) ||
        compareText(
          a.handOff.sittingId ?? a.handOff.id,
          b.handOff.sittingId ?? b.handOff.id,
        ),
    );
};

export const signedHandOffs = handOffs =>
  listLinks(handOffs)
    .map(link => link.handOff)
    .filter(handOff => handOff.state === 'signed');

// The id under which a hand-off was checked, which its twin shares.
export const readCheckedId = handOff => handOff.twinOf ?? handOff.id;

// Version 0.2.0 moved the whole shipment at every hand-off but a follow-up.
export const isWholeShipment = ({ step, followUp }) => !step && !followUp;
