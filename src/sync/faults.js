import { t } from '../domain/language/index.js';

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
  // `describe` puts the cause's message in a sentence.
  constructor(cause, describe) {
    super();
    Object.assign(this, { cause, describe, status: cause.status });
  }

  get message() {
    return this.describe(this.cause.message);
  }
}

export const buildDownloadFault = (shipment, cause) =>
  new PartFault(cause, reason =>
    t('Shipment {number} could not be downloaded. {reason}', {
      number: shipment?.number,
      reason,
    }),
  );

export const buildResendFault = (shipment, cause) =>
  new PartFault(cause, reason =>
    t('Shipment {number} could not be sent again. {reason}', {
      number: shipment?.number,
      reason,
    }),
  );
