import { followChecklist } from '../../domain/custody/checkOff/liveChecklist.js';
import { findLastPlace, normalisePlace } from '../../domain/custody/places.js';

// A checklist that follows this phone's taps and other phones' alike, the item
// that was touched last, and the place where checked items are going.
export const createCheckOff = (workspace, shipmentId, handOffId) => {
  const job = workspace.replica.loadedJob(shipmentId);
  const handOff = job.contents.get('handOffs', handOffId);
  const { refresh, watch, ...checklist } = followChecklist(job, handOff);
  const { announce } = workspace.changes;
  let touchedId = null;
  let place = findLastPlace(job, handOff, workspace.user);

  const catchUp = () => refresh() && announce();

  return {
    ...checklist,
    workspace,
    job,
    handOff,
    touchedId: () => touchedId,
    touch: itemId => {
      touchedId = itemId;
      announce();
    },
    place: () => place,
    setPlace: text => {
      place = normalisePlace(text);
      announce();
    },

    // Gives the function that stops following.
    follow: () => {
      const stops = [watch(), workspace.replica.subscribe(catchUp)];
      catchUp();
      return () => stops.forEach(stop => stop());
    },
  };
};
