import { freezePacker } from '../lineFields.js';
import { withoutBlanks } from '../lines.js';

// Version 1 froze English text where version 2 has facts. Text is a phrase
// like any other, so only the lines need reading back into facts.

const upgradeLine = ({ ownerPacked, part, formerTags, ...line }) =>
  line.voided
    ? line
    : withoutBlanks({
        ...line,
        packedBy: ownerPacked ? 'owner' : 'carrier',
        // Version 1 printed CP or PBO on every line.
        printsPacker: true,
        part: part?.match(/\d+/g)?.map(Number),
        formerTags: formerTags?.split(', '),
      });

// A signed line as today's rules would have frozen it, for comparing.
export const readComparableLine = ({ version }, line) => {
  if (version !== 1) {
    return line;
  }
  const { printsPacker, ...upgraded } = upgradeLine(line);
  return withoutBlanks({ ...upgraded, packedBy: freezePacker(upgraded) });
};

// Version 1 did not freeze this wording, which a reprint must give as before.
const VERSION_1_WORDING = {
  en: {
    crewRecordAlone:
      'What follows is the crew’s record alone. It does not complete the inventory or move custody.',
    day: '{day} {month} {year}',
    dayAndTime: '{day}, {hourOf24}:{minutes} {zone}',
  },
};

export const readWording = ({ version, wording }) =>
  version === 1 ? VERSION_1_WORDING : wording;

// A snapshot of any version in today's shape, saying what it said when signed.
export const upgradeSnapshot = snapshot => {
  if (snapshot.version !== 1) {
    return snapshot;
  }
  const { inventory, signedTogether } = snapshot;
  return {
    ...snapshot,
    headings: signedTogether,
    inventory: inventory && {
      ...inventory,
      lines: inventory.lines.map(upgradeLine),
    },
  };
};
