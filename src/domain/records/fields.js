import * as v from 'valibot';
import { english, t } from '../language/index.js';
import { limits } from '../limits.js';

// Ids name files, so they hold nothing that a path could use.
const ID = /^[A-Za-z0-9_-]{1,64}$/;

export const isId = value => typeof value === 'string' && ID.test(value);

export const id = v.pipe(
  v.string(english('An id must be text')),
  v.regex(ID, english('An id is 1 to 64 letters, digits, - or _')),
);

export const hexHash = v.pipe(
  v.string(),
  v.regex(/^[0-9a-f]{64}$/, english('A hash is 64 hexadecimal digits')),
);

export const instant = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/,
    english('A time is written like 2027-01-06T09:30:00.000Z'),
  ),
  v.check(
    value => !Number.isNaN(Date.parse(value)),
    english('No such time exists'),
  ),
);

export const calendarDate = v.pipe(
  v.string(english('Choose a date')),
  v.isoDate(english('Choose a date')),
  v.check(
    value => new Date(`${value}T00:00:00Z`).toJSON()?.startsWith(value),
    english('No such date exists'),
  ),
);

const MOST_PADDING = 1000;

export const text = (max = limits.name) =>
  v.pipe(
    v.string(english('This must be text')),
    // Padding counts too once it is plainly no slip.
    v.maxLength(max + MOST_PADDING, () =>
      t('Use at most {count} characters', { count: max }),
    ),
    v.trim(),
    v.maxLength(max, () => t('Use at most {count} characters', { count: max })),
  );

export const requiredText = (whenEmpty, max) =>
  v.pipe(text(max), v.nonEmpty(whenEmpty));

export const optionalText = max => v.optional(text(max), '');

// The rule of a browser's e-mail field, and so of the sign-in page.
export const isEmailAddress = value => v.RFC_EMAIL_REGEX.test(value);

export const ENTER_EMAIL = english(
  'Enter an e-mail address, such as ana@example.com',
);

export const optionalEmail = v.optional(
  v.pipe(
    text(limits.name),
    v.toLowerCase(),
    v.check(value => value === '' || isEmailAddress(value), ENTER_EMAIL),
  ),
  '',
);

// Any notation passes, with an extension or a name beside it. Records do not
// insist, as older phones saved whatever was typed.
export const isPhoneNumber = value => value.replace(/\D/g, '').length >= 7;

export const ENTER_PHONE = english(
  'Enter a phone number, such as 269-555-0142',
);

export const wholeNumber = (name, min, max) => {
  const message = () =>
    t('{name} must be a whole number from {min} to {max}', {
      name: t(name),
      min,
      max,
    });
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
};

export const flag = v.optional(v.boolean(), false);

export const orNull = schema => v.optional(v.nullable(schema), null);

export const optionalList = (schema, max) =>
  v.optional(
    v.pipe(
      v.array(schema),
      v.maxLength(max, () => t('List at most {max}', { max })),
    ),
    () => [],
  );
