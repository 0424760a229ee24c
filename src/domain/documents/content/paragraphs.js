import { asDamage, asTime, inUpperCase, phrase } from '../phrase.js';

// A paragraph is `{ text, style }`, where the text is a phrase. Empty text
// makes none, and lists of paragraphs may hold such falsy entries.
const inStyle = style => text => text && { text, style };

export const title = inStyle('title');
export const carrierName = inStyle('carrier');
export const total = inStyle('total');
export const value = inStyle('value');
export const prose = inStyle('prose');
export const body = inStyle('body');
export const strong = inStyle('strong');
export const quiet = inStyle('quiet');
export const small = inStyle('small');

export const label = text => ({ text: inUpperCase(text), style: 'label' });

// A trade code. Paper has a legend; a screen gives the `meaning` beside it.
export const code = (text, style, meaning) =>
  text && { text, style, isCode: true, meaning };

export const gap = height => ({ height });

// A box is `[width, ...paragraphs]`.
export const labelledBox = (width, name, text, ...more) => [
  width,
  label(name),
  value(text),
  ...more,
];

// A screen draws each column by its `role`: 'detail' runs on under the row's
// name, 'labelledDetail' does so after its title, 'finding' stands out, and
// any other column goes under its title.
export const column = (key, width, role) => ({
  title: phrase(key),
  width,
  role,
});

export const describeDamageLines = damage => [
  code(damage.codes, 'strong'),
  body(asDamage(damage)),
];

// A photo that the signers could not see is only ever shown as such.
export const describePhoto = (paper, photo, height) => {
  const isUnseen = paper.unseenPhotoIds.has(photo.id);
  return [
    (!isUnseen || paper.isReprint) && { photo, height },
    gap(2),
    isUnseen && strong(phrase('photoUnseen')),
    small(
      phrase(
        `photoSource.${photo.source === 'gallery' ? 'gallery' : 'camera'}`,
        {
          time: asTime(photo.takenAt),
        },
      ),
    ),
  ];
};

const STACKED_PHOTO_HEIGHT = 102;

export const describePhotoStack = (paper, photos = []) =>
  photos.flatMap(photo => [
    gap(2),
    ...describePhoto(paper, photo, STACKED_PHOTO_HEIGHT),
  ]);
