import admin from './admin.js';
import builder from './builder.js';
import builderShipment from './builderShipment.js';
import builderTags from './builderTags.js';
import checkOff from './checkOff.js';
import common from './common.js';
import custody from './custody.js';
import fields from './fields.js';
import imports from './imports.js';
import jobErrors from './jobErrors.js';
import mainScreens from './mainScreens.js';
import messages from './messages.js';
import notices from './notices.js';
import office from './office.js';
import paperwork from './paperwork.js';
import passing from './passing.js';
import serverErrors from './serverErrors.js';

// Spanish as crews in the United States speak it, by its English. Model-written.
export const spanishBySubject = {
  admin,
  builder,
  builderShipment,
  builderTags,
  checkOff,
  common,
  custody,
  fields,
  imports,
  jobErrors,
  mainScreens,
  messages,
  notices,
  office,
  paperwork,
  passing,
  serverErrors,
};

export const spanish = Object.assign({}, ...Object.values(spanishBySubject));
