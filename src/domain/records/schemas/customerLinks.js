import * as v from 'valibot';
import { english } from '../../language/index.js';
import { id, instant, orNull } from '../fields.js';

// 130 random bits.
export const TOKEN_LENGTH = 26;

// The link to a customer's own signed PDFs. It was made when its QR code was
// first shown. The server adds `openedAt`.
export const customerLinkFields = {
  shipmentId: id,
  token: v.pipe(
    v.string(),
    v.regex(
      new RegExp(`^[0-9a-z]{${TOKEN_LENGTH}}$`),
      `A token is ${TOKEN_LENGTH} random letters and digits`,
    ),
  ),
  sharedAt: orNull(instant),
  // It cannot be set back, so no clock or order of arrival revives a link.
  revoked: v.exactOptional(
    v.literal(true, english('A revoked link stays revoked')),
  ),
};
