import admin from './admin.js';
import builder from './builder.js';
import common from './common.js';
import custody from './custody.js';
import imports from './imports.js';
import messages from './messages.js';
import notices from './notices.js';
import office from './office.js';
import paperwork from './paperwork.js';
import passing from './passing.js';

// Spanish as crews in the United States speak it, by its English. Model-written.
export const spanishBySubject = {
  admin,
  builder,
  common,
  custody,
  imports,
  messages,
  notices,
  office,
  paperwork,
  passing,
};

export const spanish = Object.assign({}, ...Object.values(spanishBySubject));
