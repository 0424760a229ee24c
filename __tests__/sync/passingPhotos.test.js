import { photoPath } from '../../src/db/paths.js';
import { scratchWith, takePhoto } from '../support/fieldWork.js';
import { passByFile } from '../support/passing.js';
import { withThreePhones } from '../support/threePhones.js';

const crew = withThreePhones();
const { pass, tag, sync } = crew;

test('a file gives the full photo to a phone that has only its small copy', async () => {
  const { ana, ben } = crew;
  const photo = await takePhoto(ana);
  await tag(ana, 'Bed', { damages: [scratchWith([photo])] });
  await pass(ana, ben);
  await tag(ben, 'Lamp');
  await sync(ana, ana, ben, ben);
  expect(await ben.folder.exists(photoPath(photo.id, 'print'))).toBe(true);
  expect(await ben.folder.exists(photoPath(photo.id))).toBe(false);
  await passByFile(ana, ben, crew.shipmentId);
  expect(await ben.folder.hash(photoPath(photo.id))).toBe(photo.hash);
});
