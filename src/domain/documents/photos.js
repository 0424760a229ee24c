import { damageText } from './wording.js';

const captioned = (tag, name, caption, photos = []) =>
  photos.map(photo => ({ ...photo, tag, name, caption }));

const ofDamages = ({ tag, name }, damages = [], when) =>
  damages.flatMap(damage =>
    captioned(
      tag,
      name,
      `${when ?? damage.title}: ${damageText(damage)}`,
      damage.photos,
    ),
  );

export const linePhotos = line => [
  ...captioned(line.tag, line.name, 'At origin', line.photos),
  ...ofDamages(line, line.damages, 'At origin'),
];

// An exception's photos, in the three columns that its report prints.
const findingPhotos = entry => [
  linePhotos({ ...entry, damages: entry.origin }),
  ofDamages(entry, entry.earlier),
  ofDamages(entry, entry.findings, 'New'),
];

const changePhotos = ({ tag, name, differences }) =>
  differences.flatMap(({ after, photos }) =>
    captioned(
      tag,
      name,
      `${after ? 'Added' : 'Removed'} after signing`,
      photos,
    ),
  );

// Every photo that a document prints, with its tag, name and caption.
export const snapshotPhotos = ({ inventory, exceptions }) => [
  ...(exceptions
    ? [
        ...[...exceptions.missing, ...exceptions.damaged]
          .flatMap(findingPhotos)
          .flat(),
        ...exceptions.changes.flatMap(changePhotos),
      ]
    : []),
  ...(inventory?.lines ?? [])
    .filter(line => line.photos || line.damages)
    .flatMap(linePhotos),
];
