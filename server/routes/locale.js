import * as v from 'valibot';
import { chooseLocale } from '../../src/domain/language/locales.js';

// A query parameter of the routes whose replies hold sentences for an admin.
export const locale = v.optional(
  v.pipe(
    v.string(),
    v.description('The language of the reply’s sentences, such as es-US'),
    v.maxLength(35),
    v.transform(tag => chooseLocale(tag)),
  ),
  'en-US',
);
