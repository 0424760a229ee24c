import { english, t } from '../language/index.js';

// Records hold these in English.

const colorNames = {
  blue: english('Blue'),
  red: english('Red'),
  green: english('Green'),
  yellow: english('Yellow'),
  orange: english('Orange'),
  white: english('White'),
};

/** A roll's stored color, with a capital. */
export const translateColor = color => t(colorNames[color] ?? color);

export const voidReasons = [
  english('Torn'),
  english('Lost'),
  english('Skipped'),
  english('Will not stick'),
];

export const deleteReasons = [
  english('Listed twice'),
  english('Listed by mistake'),
  english('Not being moved'),
];

const standardReasons = [
  ...voidReasons,
  ...deleteReasons,
  english('Retag undone'),
];

/** Why a tag is void or an item deleted. Someone's own words stay as they are. */
export const translateVoidReason = reason => {
  const [, tag] = /^Retagged as ([A-Z]*\d+)$/.exec(reason) ?? [];
  if (tag) {
    return t('Retagged as {tag}', { tag });
  }
  return standardReasons.includes(reason) ? t(reason) : reason;
};
