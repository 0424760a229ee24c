import { totalProGear } from './proGear.js';

// "B47", or "B47–B51" for several.
export const tagRange = tagged =>
  [...new Set([tagged[0].tagLabel, tagged[tagged.length - 1].tagLabel])].join(
    '–',
  );

export const describeVolume = ({ cubicFeet }) =>
  Number(cubicFeet) > 0
    ? `${Math.round(cubicFeet * 10) / 10}\u00a0cu\u00a0ft`
    : 'No volume';

const packers = { carrier: 'Carrier packed', owner: 'Owner packed' };
const disassemblers = {
  carrier: 'Carrier took it apart',
  owner: 'Owner took it apart',
};
const proGearOwners = {
  member: 'Member’s pro gear',
  spouse: 'Spouse’s pro gear',
};

// What a form will save, besides its name and damage.
export const describeForm = form =>
  [
    form.room || 'No room yet',
    form.quantity > 1 && `${form.quantity} on one tag`,
    form.contents,
    (form.carton || form.contents || form.packedBy === 'owner') &&
      packers[form.packedBy],
    form.highValue && 'High value',
    form.serial && `Serial ${form.serial}`,
    disassemblers[form.disassembledBy],
    proGearOwners[form.proGear],
    form.proGearPounds && `${form.proGearPounds} lb`,
    form.name && describeVolume(form),
  ]
    .filter(Boolean)
    .join(' · ');

const proGearLabels = { member: 'Member', spouse: 'Spouse' };

// "Member 120 lb · Spouse 35 lb (1 not weighed)"
export const describeProGear = items =>
  totalProGear(items)
    .map(({ owner, pounds, unweighedCount }) =>
      unweighedCount > 0
        ? `${proGearLabels[owner]} ${pounds} lb (${unweighedCount} not weighed)`
        : `${proGearLabels[owner]} ${pounds} lb`,
    )
    .join(' · ');
