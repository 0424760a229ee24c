import { sha256 } from 'js-sha256';
import * as v from 'valibot';
import { english } from '../language/index.js';
import { limits } from '../limits.js';
import { isEmailAddress } from '../records/fields.js';

const ORIGIN = /^(https?):\/\/([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

// "Moves.Example.com/" and a pasted invite link both give the server's origin.
const parseOrigin = typed => {
  const [, scheme = 'https://', host] = /^(\w+:\/\/)?([^/?#]*)/.exec(typed);
  return `${scheme}${host}`;
};

export const signInSchema = ({ allowHttp }) =>
  v.object({
    email: v.pipe(
      v.string(),
      v.trim(),
      v.toLowerCase(),
      v.maxLength(limits.name, english('That e-mail address is too long')),
      v.check(isEmailAddress, english('Enter your work e-mail address')),
    ),
    serverUrl: v.pipe(
      v.string(),
      v.trim(),
      v.toLowerCase(),
      v.transform(parseOrigin),
      v.regex(
        ORIGIN,
        english('Enter your carrier’s server, such as moves.example.com'),
      ),
      v.check(origin => {
        const [, scheme, host] = ORIGIN.exec(origin) ?? [];
        return scheme !== 'http' || allowHttp || LOOPBACK.test(host);
      }, english('The address must start with https://')),
    ),
  });

// PKCE's S256 challenge (RFC 7636).
export const makeChallenge = verifier =>
  globalThis
    .btoa(String.fromCharCode(...sha256.array(verifier)))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');
