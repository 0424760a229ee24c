import * as v from 'valibot';
import { email, line } from '../../src/domain/accounts/schemas.js';
import { english, t } from '../../src/domain/language/index.js';
import { limits } from '../../src/domain/limits.js';
import {
  calendarDate,
  optionalText,
  orNull,
  requiredText,
} from '../../src/domain/records/fields.js';

export const MIN_PASSWORD_LENGTH = 10;

export const newPassword = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, english('Use at least 10 characters')),
  v.maxLength(limits.name, () =>
    t('Use at most {count} characters', { count: limits.name }),
  ),
);

export const loadId = line('A load needs an id', limits.code);

export const loadSchema = v.object({
  loadId,
  loadNumber: requiredText('A load needs a number', limits.code),
  origin: optionalText(limits.address),
  destination: optionalText(limits.address),
  pickupDate: orNull(calendarDate),
  driverEmail: orNull(email),
});
