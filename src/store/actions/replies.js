import * as v from 'valibot';

const UNEXPECTED =
  'The answer did not come from your carrier’s server. This network may need a sign-in of its own.';

// A hotel's sign-in page answers 200 too.
export const checked = (entries, reply, message = UNEXPECTED) => {
  if (!v.is(v.object(entries), reply)) {
    throw new Error(message);
  }
  return reply;
};

export const listIn = (name, reply) =>
  checked({ [name]: v.array(v.object({})) }, reply)[name];
