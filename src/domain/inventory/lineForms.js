import { translateRoom } from '../catalog/rooms.js';
import { limits } from '../limits.js';
import { roomsOfJob } from '../rooms/index.js';
import { capitalised } from '../strings.js';
import { fold } from '../words.js';
import { blankDamage } from './damages.js';
import { blankForm, withEntry, withOwnWords } from './itemForm.js';
import { nameWithTypedWords } from './naming.js';
import { readEntryLine } from './spoken.js';

// What is typed in the editor's search field, as the item forms that it fills.

const MOST_MATCHES = 10;

const roomKey = name =>
  fold(translateRoom(fold(name)) ?? name)
    .replace(/^(master|main)( bedroom| suite)?$|^mbr$/, 'primary bedroom')
    .replace(/\s+/g, '');

// The job's own name for a room, so that "master bedroom" joins "Primary bedroom".
const findRoom = (job, said) => {
  const key = roomKey(said);
  return roomsOfJob(job).find(room => roomKey(room) === key) ?? said;
};

// Text that is too long for its field goes on in the notes.
const withOverflowInNotes = form =>
  [
    ['name', limits.name],
    ['contents', limits.address],
  ].reduce(
    (fitted, [field, limit]) =>
      fitted[field].length > limit
        ? {
            ...fitted,
            [field]: `${fitted[field].slice(0, limit - 1)}…`,
            notes: [fitted.notes, fitted[field]].filter(Boolean).join('\n'),
          }
        : fitted,
    form,
  );

// Everything that a line says of an item but its name.
const withSaid = (job, form, item) => {
  const { count, room, contents, packedBy, damages, facts } = item;
  return withOverflowInNotes({
    ...form,
    ...facts,
    ...(facts.highValue && { valueIsGuess: false }),
    ...(room && { room: findRoom(job, room), roomIsGuess: false }),
    // What a line says of the packer is not carried on to the next item.
    ...(packedBy && {
      packedBy,
      usualPacker: form.usualPacker ?? form.packedBy,
    }),
    ...(count > 1 && (form.itemId ? { quantity: count } : { lines: count })),
    contents: contents || form.contents,
    damages: [
      ...form.damages,
      ...damages.map(damage => ({ ...blankDamage(), ...damage })),
    ],
    isDamageOnEach: form.isDamageOnEach || (count > 1 && damages.length > 0),
    query: '',
  });
};

const withNamed = (form, item, catalog) => {
  const entry = catalog.findEntry(item.catalogItemId);
  if (entry) {
    return withEntry(form, entry, item.name);
  }
  return item.name ? withOwnWords(form, item.name, catalog) : form;
};

// Photos taken from the preview wait with `{ itemAt, damageAt }`. If the line
// has changed since, they go to the nearest damage or item that is left.
const withLinePhotos = (forms, linePhotos) =>
  linePhotos.reduce((filled, { itemAt, damageAt, photo }) => {
    const form = filled[Math.min(itemAt, filled.length - 1)];
    const damage = form.damages[Math.min(damageAt, form.damages.length - 1)];
    const add = owner => ({ ...owner, photos: [...owner.photos, photo] });
    const changed = damage
      ? {
          ...form,
          damages: form.damages.map(one => (one === damage ? add(one) : one)),
        }
      : add(form);
    return filled.map(one => (one === form ? changed : one));
  }, forms);

const finishForms = (forms, { linePhotos }) =>
  withLinePhotos(
    forms.map(form => ({ ...form, query: '', linePhotos: [] })),
    linePhotos,
  );

/** The line's items, as the catalog reads them. A very long text is not read. */
export const readLine = (line, catalog) =>
  line.trim() !== '' && line.length <= limits.note
    ? readEntryLine(line, catalog)
    : [];

/** Other entries that a line of one item may mean. */
export const listMatches = (line, items, catalog) => {
  if (items.length > 1 || line.length > limits.address) {
    return [];
  }
  const { count, room, contents, damages = [], nameWords } = items[0] ?? {};
  const saysMore = count > 1 || room || contents || damages.length > 0;
  return catalog.search(saysMore ? nameWords : line).slice(0, MOST_MATCHES);
};

// A line such as "Den:" lists nothing, and sets the room or the packer.
const withHeading = (job, form, catalog) => {
  const [said] = readLine(`${form.query}: item`, catalog);
  return (said?.room || said?.packedBy) && withSaid(job, form, said);
};

/**
 * A form for each kind of item in the line. The first is the form in hand, with
 * its damage, photos and sticker. A line that names nothing only adds to it.
 */
export const listLineForms = (
  job,
  form,
  catalog,
  items = readLine(form.query, catalog),
) => {
  // A saved item cannot become several.
  if (items.length === 0 || (form.itemId && items.length > 1)) {
    const heading =
      items.length === 0 &&
      form.query.trim() &&
      withHeading(job, form, catalog);
    return heading
      ? finishForms([heading], form)
      : [withLineAsName(form, catalog)];
  }
  const forms = [];
  for (const item of items) {
    const last = forms[forms.length - 1];
    const start = last
      ? blankForm({
          room: form.room && !form.roomIsGuess ? form.room : last.room,
          packedBy: form.packedBy,
        })
      : form;
    forms.push(withSaid(job, withNamed(start, item, catalog), item));
  }
  return finishForms(forms, form);
};

/** The form after a pick from the matches, with the rest of what the line says. */
export const withPickedEntry = (job, form, entry, catalog) => {
  const [item] = readLine(form.query, catalog);
  const typed = item?.nameWords || form.query;
  const isTranslated = !form.query.includes(typed);
  const name = nameWithTypedWords(entry, typed, catalog.search, {
    isTranslated,
  });
  const picked = withEntry(form, entry, name);
  return finishForms(
    [item?.name ? withSaid(job, picked, item) : picked],
    form,
  )[0];
};

/** The form with the whole line as its name. */
export const withLineAsName = (form, catalog) => {
  const name = capitalised(form.query.trim());
  const named = name
    ? withOwnWords(form, name.slice(0, limits.name), catalog)
    : form;
  return finishForms(
    [name ? withOverflowInNotes({ ...named, name }) : named],
    form,
  )[0];
};
