import * as v from 'valibot';
import { english } from '../language/index.js';
import { limits } from '../limits.js';
import {
  calendarDate,
  ENTER_EMAIL,
  isEmailAddress,
  optionalText,
  requiredText,
  text,
} from '../records/fields.js';
import { roles } from '../roles.js';

// For text that has a column of its own: PostgreSQL cannot store a NUL.
export const line = (whenEmpty, max) =>
  v.pipe(
    requiredText(whenEmpty, max),
    v.check(
      value => !/\p{Cc}/u.test(value),
      english('Use no control characters'),
    ),
  );

export const email = v.pipe(
  line(english('Enter an e-mail address')),
  v.toLowerCase(),
  v.check(isEmailAddress, ENTER_EMAIL),
);

export const role = v.picklist(roles, `A role is one of ${roles.join(', ')}`);

export const memberSchema = v.object({
  name: line(english('Enter a name')),
  email,
  role,
});

export const organisationSchema = v.object({
  name: requiredText(english('Enter the carrier’s name')),
  dotNumber: v.pipe(
    v.nullish(optionalText(limits.code), ''),
    v.transform(value => value.replace(/^(us ?)?dot[ #:]*/i, '')),
    v.regex(/^\d{0,8}$/, english('A USDOT number is at most 8 digits')),
    v.transform(value => value || null),
  ),
  // Left as they are by a request that does not name them.
  address: v.optional(text(limits.address)),
  phone: v.optional(text(limits.code)),
});

export const keySchema = v.object({ name: line(english('Name the key')) });

export const dateRangeSchema = v.pipe(
  v.object({
    from: v.optional(calendarDate),
    to: v.optional(calendarDate),
    // Minutes east of UTC, which decide the day of a hand-off.
    utcOffset: v.optional(
      v.pipe(
        v.string(),
        v.regex(/^-?\d{1,3}$/, english('Give the offset in minutes')),
        v.transform(Number),
      ),
    ),
  }),
  v.forward(
    v.check(
      ({ from, to }) => !(from > to),
      english('The range ends before it starts'),
    ),
    ['to'],
  ),
);
