import { parseDamage } from '../damage/index.js';
import { without } from '../records/lists.js';
import { blankDamage, saysWhat } from './damages.js';

export const isBlankDamage = damage =>
  !saysWhat(damage) &&
  damage.locationCodes.length === 0 &&
  damage.photos.length === 0;

// A damage form is `{ line, damages, openId, startedWith }`: the typed line,
// the piece's damages, and the one that the chips act on.
export const startDamageForm = (damages = [], openId) => {
  const form = { line: '', damages, openId, startedWith: damages };
  return openId ? form : openAnother(form);
};

export const openDamageOf = form =>
  form.damages.find(damage => damage.id === form.openId);

const written = form => form.damages.filter(damage => !isBlankDamage(damage));

export const openAnother = form => {
  const damage = blankDamage();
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

// The line's first spot completes the open damage if that does not yet say
// what is wrong, so a photo taken first stays with it.
export const confirmLine = form => {
  const spots = parseDamage(form.line);
  let next = { ...form, line: '' };
  for (const spot of spots) {
    if (spot !== spots[0] || saysWhat(openDamageOf(next))) {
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
