import accounts from './accounts.js';
import commands from './commands.js';
import custody from './custody.js';
import documents from './documents.js';
import files from './files.js';
import inventory from './inventory.js';
import merge from './merge.js';
import notFound from './notFound.js';
import office from './office.js';
import orders from './orders.js';
import passing from './passing.js';
import requests from './requests.js';
import tags from './tags.js';

// Every broken rule, by the name of its problem, as `{ message, code, field }`.
// A message names its parameters in braces. `code` is the class that the API
// documents, and is the problem's own name if left out. `field` says where a
// form shows the message. `translated` names a parameter that is one of the
// app's own texts.
export const problemsBySubject = {
  accounts,
  commands,
  custody,
  documents,
  files,
  inventory,
  merge,
  notFound,
  office,
  orders,
  passing,
  requests,
  tags,
};

export const problems = Object.assign({}, ...Object.values(problemsBySubject));
