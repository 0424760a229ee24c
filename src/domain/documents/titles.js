import { inLowerCase, joined, phrase } from './phrase.js';
import { sayInEnglish } from './speaker.js';

export const documentKinds = ['inventory', 'exception', 'handoff_receipt'];

// "Hand-off receipt: delivery"
export const buildHeading = (kind, subject) =>
  subject
    ? phrase('titleWithSubject', {
        kind: phrase(`kind.${kind}`),
        subject: inLowerCase(subject),
      })
    : phrase(`kind.${kind}`);

// Lists and file names use the English title.
export const documentTitle = (kind, subject) =>
  sayInEnglish(buildHeading(kind, subject));

export const kindNames = Object.fromEntries(
  documentKinds.map(kind => [kind, documentTitle(kind)]),
);

// "Blue roll B · lot 48213"
export const nameRoll = roll =>
  roll
    ? joined(' · ', [
        phrase('rollName', {
          colour: phrase(`colour.${roll.colour}`),
          prefix: roll.prefix,
        }),
        roll.lotNo && phrase('rollLot', { lot: roll.lotNo }),
      ])
    : phrase('unknownRoll');
