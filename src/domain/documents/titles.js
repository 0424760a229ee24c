import { inLowerCase, joined, phrase } from './phrase.js';
import { sayInAppLanguage, sayInEnglish } from './speaker.js';

export const documentKinds = ['inventory', 'exception', 'handoff_receipt'];

// "Hand-off receipt: delivery"
export const buildHeading = (kind, subject) =>
  subject
    ? phrase('titleWithSubject', {
        kind: phrase(`kind.${kind}`),
        subject: inLowerCase(subject),
      })
    : phrase(`kind.${kind}`);

// Records and file names hold the English title.
export const documentTitle = (kind, subject) =>
  sayInEnglish(buildHeading(kind, subject));

export const kindNames = Object.fromEntries(
  documentKinds.map(kind => [kind, documentTitle(kind)]),
);

const EVENTS = ['pickup', 'transfer', 'delivery'];

const listHeadings = () => {
  const events = EVENTS.map(event => phrase(`event.${event}`));
  const late = EVENTS.map(event =>
    phrase('lateSubject', { event: phrase(`eventInSentence.${event}`) }),
  );
  const unsigned = [
    ...events,
    ...late,
    phrase('kind.inventory'),
    phrase('changesOnly'),
  ].map(subject => phrase('unsignedSubject', { subject }));
  const subjects = [...events, ...late, ...unsigned, phrase('changesSubject')];
  return documentKinds.flatMap(kind =>
    [null, ...subjects].map(subject => buildHeading(kind, subject)),
  );
};

let headingsByTitle;

// A stored title in the app's language, for lists that have no snapshot at hand.
export const translateTitle = title => {
  headingsByTitle ??= new Map(
    listHeadings().map(heading => [sayInEnglish(heading), heading]),
  );
  return sayInAppLanguage(headingsByTitle.get(title) ?? title);
};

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
