import { pdfPath } from '../../../src/db/paths.js';
import { nextTag, currentRoll } from '../../../src/domain/tags/rolls.js';
import { duplicateTags } from '../../../src/domain/tags/tally.js';
import { keepPdf } from '../../../src/store/actions/pdfs.js';
import { retag } from '../../../src/store/actions/tags.js';
import { sign } from '../fieldWork.js';

const settleClashes = async (workspace, job) => {
  for (const [, item] of duplicateTags(job)) {
    const free = nextTag(job, currentRoll(job, workspace.user));
    if (free) {
      await retag(workspace, job.shipment.id, item.id, free.tagLabel);
    }
  }
};

export const signAndPrint = async (workspace, job, world, request) => {
  await settleClashes(workspace, job);
  for (const document of await sign(workspace, job.shipment.id, request)) {
    await keepPdf(workspace, document);
    world.pdfHashes.set(
      document.id,
      await workspace.folder.hash(pdfPath(document.id)),
    );
  }
};
