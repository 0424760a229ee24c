import * as v from 'valibot';
import { limits } from '../../src/domain/limits.js';
import {
  calendarDate,
  optionalText,
  orNull,
  requiredText,
} from '../../src/domain/records/fields.js';
import { roles } from '../../src/domain/roles.js';

export const MIN_PASSWORD_LENGTH = 10;

// For text that has a column of its own: PostgreSQL cannot store a NUL.
export const line = (whenEmpty, max) =>
  v.pipe(
    requiredText(whenEmpty, max),
    v.check(value => !/\p{Cc}/u.test(value), 'Use no control characters'),
  );

export const email = v.pipe(
  line('Enter an e-mail address', 254),
  v.toLowerCase(),
  v.regex(/^[^\s@]+@[^\s@]+$/, 'Enter an e-mail address'),
);

export const newPassword = v.pipe(
  v.string(),
  v.minLength(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  ),
  v.maxLength(limits.name, `Use at most ${limits.name} characters`),
);

export const role = v.picklist(roles, `A role is one of ${roles.join(', ')}`);

export const memberSchema = v.object({
  name: line('Enter a name'),
  email,
  role,
});

export const organisationSchema = v.object({
  name: requiredText('Enter the carrier’s name'),
  dotNumber: v.pipe(
    v.nullish(optionalText(limits.code), ''),
    v.transform(value => value || null),
  ),
});

export const loadId = line('A load needs an id', limits.code);

export const loadSchema = v.object({
  loadId,
  loadNumber: requiredText('A load needs a number', limits.code),
  origin: optionalText(limits.address),
  destination: optionalText(limits.address),
  pickupDate: orNull(calendarDate),
  driverEmail: orNull(email),
});
