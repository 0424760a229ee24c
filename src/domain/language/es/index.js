import builder from './builder.js';
import common from './common.js';
import custody from './custody.js';
import messages from './messages.js';
import office from './office.js';
import paperwork from './paperwork.js';
import passing from './passing.js';
import shipments from './shipments.js';

// Spanish as crews in the United States speak it, by its English. Model-written.
export const spanishBySubject = {
  builder,
  common,
  custody,
  messages,
  office,
  paperwork,
  passing,
  shipments,
};

export const spanish = Object.assign({}, ...Object.values(spanishBySubject));
