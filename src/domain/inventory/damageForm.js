import { parseDamage } from '../damage/index.js';
import { without } from '../records/lists.js';
import { blankDamage, saysWhat } from './damages.js';
import { findPartNamed } from './parts.js';

export const isBlankDamage = damage =>
  !saysWhat(damage) &&
  damage.locationCodes.length === 0 &&
  damage.photos.length === 0;

// A damage form is `{ line, damages, openId, startedWith, parts }`: the typed
// line, the item's damages, the one that the chips act on, and the parts that
// a line may name.
export const startDamageForm = (damages = [], openId, parts = []) => {
  const form = { line: '', damages, openId, startedWith: damages, parts };
  return openId ? form : openAnother(form);
};

// A new damage that has its `conditionCodes`, or else the one with `openId`.
export const openItemDamage = (itemForm, { openId, conditionCodes } = {}) => {
  const { damages, parts, allParts } = itemForm;
  const form = startDamageForm(
    damages,
    openId,
    parts.length > 0 ? allParts : [],
  );
  return conditionCodes
    ? changeDamage(form, form.openId, () => ({ conditionCodes }))
    : form;
};

export const findOpenDamage = form =>
  form.damages.find(damage => damage.id === form.openId);

const written = form => form.damages.filter(damage => !isBlankDamage(damage));

// The next damage is on the same part until another is chosen.
export const openAnother = form => {
  const { part } = findOpenDamage(form) ?? {};
  const damage = { ...blankDamage(), ...(part && { part }) };
  return { ...form, damages: [...written(form), damage], openId: damage.id };
};

export const changeDamage = (form, id, change) => ({
  ...form,
  damages: form.damages.map(damage =>
    damage.id === id ? { ...damage, ...change(damage) } : damage,
  ),
});

export const removeDamage = (form, id) =>
  openAnother({ ...form, damages: without(form.damages, [{ id }]) });

const union = (first, second) => [...new Set([...first, ...second])];

// Each spot of the line is on the part that it names, or else on the one before.
export const readDamageLine = form => {
  let { part } = findOpenDamage(form);
  return parseDamage(form.line).map(spot => {
    const named = findPartNamed(spot, form.parts ?? []);
    part = named ?? part;
    const isOnlyPart = named && spot.note.toLowerCase() === named;
    return { ...spot, ...(isOnlyPart && { note: '' }), ...(part && { part }) };
  });
};

// The line's first spot completes the open damage if that does not yet say
// what is wrong, so a photo taken first stays with it.
export const confirmLine = form => {
  const spots = readDamageLine(form);
  let next = { ...form, line: '' };
  for (const spot of spots) {
    if (spot !== spots[0] || saysWhat(findOpenDamage(next))) {
      next = openAnother(next);
    }
    next = changeDamage(next, next.openId, damage => ({
      ...spot,
      locationCodes: union(damage.locationCodes, spot.locationCodes),
    }));
  }
  return next;
};

export const damagesIn = form => written(confirmLine(form));

export const isDamageFormChanged = form =>
  form.line.trim() !== '' ||
  JSON.stringify(written(form)) !== JSON.stringify(form.startedWith);
