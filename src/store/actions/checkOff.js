import { followChecklist } from '../../domain/custody/checkOff/liveChecklist.js';

// A checklist that follows this phone's taps and other phones' alike, and the
// piece that was touched last.
export const createCheckOff = (workspace, shipmentId, handOffId) => {
  const job = workspace.replica.loadedJob(shipmentId);
  const handOff = job.contents.get('handOffs', handOffId);
  const { refresh, watch, ...checklist } = followChecklist(job, handOff);
  const { announce } = workspace.changes;
  let touchedId = null;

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

    // Gives the function that stops following.
    follow: () => {
      const stops = [watch(), workspace.replica.subscribe(catchUp)];
      catchUp();
      return () => stops.forEach(stop => stop());
    },
  };
};
