// Keeps this release's stored formats in __tests__/formats/VERSION.zip, which
// every later release must open. Never run it again for a released version.
import * as fs from 'node:fs';
import { join, relative, sep } from 'node:path';
import { zipSync } from 'fflate';
import { addCarrier } from '../__tests__/support/carrier.js';
import {
  editItem,
  newOrder,
  scratchWith,
  sign,
  tagItem,
  takePhoto,
} from '../__tests__/support/fieldWork.js';
import { startRealBackend } from '../__tests__/support/realBackend.js';
import { openStoredPhone } from '../__tests__/support/storedFormats.js';
import { writeBackup } from '../server/storage/backup.js';
import { pdfPath } from '../src/db/paths.js';
import { blankForm } from '../src/domain/inventory/itemForm.js';
import { withSnapshots } from '../src/sync/batches.js';
import { beginHandOff, checkTheRest } from '../src/store/actions/handOffs.js';
import { storeDraft } from '../src/store/actions/items.js';
import { keepUnrenderedPdfs } from '../src/store/actions/pdfs.js';
import { root, scratchFolder } from './run.js';

// The work is dated in the past, so that no reader's clock is behind it.
const shift = Date.UTC(2026, 5, 1, 15) - Date.now();
const now = () => Date.now() + shift;

const folder = scratchFolder('formats');
const dataDir = join(folder, 'server');
const server = await startRealBackend({ dataDir, now });
const carrier = await addCarrier(server);
const workspace = await openStoredPhone(
  join(folder, 'phone'),
  server,
  carrier.packer,
  { phoneTime: now },
);

const shipmentId = await newOrder(workspace);
const tagDamaged = async name =>
  tagItem(workspace, shipmentId, {
    name,
    damages: [scratchWith([await takePhoto(workspace)])],
  });
const sofaId = await tagDamaged('Sofa');
await tagItem(workspace, shipmentId, { name: 'Table, café' });
const [document] = await sign(workspace, shipmentId, { purpose: 'inventory' });
const [sitting] = await withSnapshots(workspace.folder, [
  workspace.replica.queue.entries().at(-1).change,
]);
await keepUnrenderedPdfs(workspace);
await workspace.sync.run();
await workspace.sync.run();
const onServer = await carrier.records();

// The rest stays unsent.
await editItem(workspace, shipmentId, sofaId, { name: 'Sofa, 3 cushion' });
await tagDamaged('Lamp');
const handOff = await beginHandOff(workspace, shipmentId, {
  event: 'pickup',
  to: { kind: 'crew', userId: carrier.driver.id },
});
await checkTheRest(workspace, handOff, {});
await sign(workspace, shipmentId, {
  purpose: 'handOff',
  handOffId: handOff.id,
});
await keepUnrenderedPdfs(workspace);
await storeDraft(workspace, shipmentId, { ...blankForm(), name: 'Half typed' });

const { contents } = await workspace.loadJob(shipmentId);
const user = { ...carrier.packer, token: undefined };
const write = (name, content) => fs.writeFileSync(join(folder, name), content);
write('signed.pdf', await workspace.folder.readBytes(pdfPath(document.id)));
write('sitting.json', JSON.stringify(sitting));
write(
  'expected.json',
  JSON.stringify({
    user,
    shipmentId,
    onServer,
    unsentChanges: workspace.replica.queue.count(),
    sealHashes: contents.all('documents').map(one => one.sealHash),
  }),
);
await workspace.close();
for (const member of [carrier.packer, carrier.driver, carrier.admin]) {
  await server.revokeTokens(member);
}
await writeBackup({ dataDir }, join(folder, 'backup'));
await server.stop();
fs.rmSync(join(folder, 'phone/cache'), { recursive: true });

const files = fs
  .readdirSync(folder, { recursive: true })
  .map(name => join(folder, name))
  .filter(path => fs.statSync(path).isFile())
  .map(path => [
    relative(folder, path).replaceAll(sep, '/'),
    fs.readFileSync(path),
  ]);
const { version } = JSON.parse(fs.readFileSync(join(root, 'package.json')));
const archive = `__tests__/formats/${version}.zip`;
fs.writeFileSync(
  join(root, archive),
  zipSync(Object.fromEntries(files), { level: 9 }),
);
console.log(`Wrote ${archive}`);
