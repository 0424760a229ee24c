import * as v from 'valibot';
import { t } from '../../domain/language/index.js';

// A hotel's sign-in page answers 200 too.
export const checked = (entries, reply, message) => {
  if (!v.is(v.object(entries), reply)) {
    throw new Error(
      message ??
        t(
          'The answer did not come from your carrier’s server. This network may need a sign-in of its own.',
        ),
    );
  }
  return reply;
};

export const listIn = (name, reply) =>
  checked({ [name]: v.array(v.object({})) }, reply)[name];
