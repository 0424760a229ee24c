const NO_ANSWER = [0, 502, 503, 504];

// Having no signal, no session or a busy server is not the fault of the file
// or shipment in hand: it ends the run and uses up no retry.
export const rethrowUnlessOwnFault = async ({ api }, error) => {
  if (
    [401, 429].includes(error.status) ||
    ['no_org', 'epoch_changed'].includes(error.code)
  ) {
    throw error;
  }
  if (NO_ANSWER.includes(error.status)) {
    await api.health();
  }
};

// Reported when the rest of the run is done.
export class PartFault extends Error {
  constructor(what, cause) {
    super(`${what}. ${cause.message}`);
    Object.assign(this, { cause, status: cause.status });
  }
}

export const shipmentFault = (shipment, action, cause) =>
  new PartFault(`Shipment ${shipment?.number} could not be ${action}`, cause);
