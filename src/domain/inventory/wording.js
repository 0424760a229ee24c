import { translateContents, translateRoomName } from '../catalog/translate.js';
import { english, t } from '../language/index.js';
import { totalProGear } from './proGear.js';

// "B47", or "B47–B51" for several.
export const tagRange = tagged =>
  [...new Set([tagged[0].tagLabel, tagged[tagged.length - 1].tagLabel])].join(
    '–',
  );

export const describeVolume = ({ cubicFeet }) =>
  Number(cubicFeet) > 0
    ? t('{volume}\u00a0cu\u00a0ft', { volume: Math.round(cubicFeet * 10) / 10 })
    : t('No volume');

const packers = {
  carrier: english('Carrier packed'),
  owner: english('Owner packed'),
};
const disassemblers = {
  carrier: english('Carrier took it apart'),
  owner: english('Owner took it apart'),
};
const proGearOwners = {
  member: english('Member’s pro gear'),
  spouse: english('Spouse’s pro gear'),
};

// What a form will save, besides its name and damage.
export const describeForm = form =>
  [
    translateRoomName(form.room) || t('No room yet'),
    form.quantity > 1 && t('{count} on one tag', { count: form.quantity }),
    translateContents(form.contents),
    (form.carton || form.contents || form.packedBy === 'owner') &&
      form.packedBy &&
      t(packers[form.packedBy]),
    form.highValue && t('High value'),
    form.serial && t('Serial {serial}', { serial: form.serial }),
    form.disassembledBy && t(disassemblers[form.disassembledBy]),
    form.proGear && t(proGearOwners[form.proGear]),
    form.proGearPounds && `${form.proGearPounds} lb`,
    form.name && describeVolume(form),
  ]
    .filter(Boolean)
    .join(' · ');

const proGearLabels = { member: english('Member'), spouse: english('Spouse') };

// "Member 120 lb · Spouse 35 lb (1 not weighed)"
export const describeProGear = items =>
  totalProGear(items)
    .map(({ owner, pounds, unweighedCount }) =>
      unweighedCount > 0
        ? t('{owner} {pounds} lb ({count} not weighed)', {
            owner: t(proGearLabels[owner]),
            pounds,
            count: unweighedCount,
          })
        : `${t(proGearLabels[owner])} ${pounds} lb`,
    )
    .join(' · ');
