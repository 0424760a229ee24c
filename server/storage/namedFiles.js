import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pdfKey, photoKey, snapshotKey } from '../../src/domain/merge/index.js';
import { locateFile } from './media.js';

export const tableFile = (folder, table) => join(folder, `${table}.ndjson`);

export async function* readTable(folder, table) {
  const input = createReadStream(tableFile(folder, table));
  for await (const line of createInterface({ input })) {
    yield JSON.parse(line);
  }
}

// Holds a backup's tables against the media in `copyDir`. Gives the files that
// they name and that it lacks, as `{ orgId, key }`, and the records that are
// wrong about their files, as `{ type, orgId, id }`.
export const compareWithMedia = async (folder, copyDir) => {
  const lacking = new Map();
  const mistaken = [];
  const isThere = (orgId, key) => existsSync(locateFile(copyDir, orgId, key));
  const expectFile = (orgId, key) => {
    const isFound = isThere(orgId, key);
    if (!isFound) {
      lacking.set(`${orgId}/${key}`, { orgId, key });
    }
    return isFound;
  };

  const isMistaken = {
    photos: ({ orgId, hash, remoteKey }) =>
      Boolean(remoteKey) !== isThere(orgId, photoKey(hash)),
    documents: ({ orgId, contentHash, pdfHash, pdfKey: keptAs }) => {
      const hasPdf = Boolean(pdfHash) && expectFile(orgId, pdfKey(pdfHash));
      const hasSnapshot = expectFile(orgId, snapshotKey(contentHash));
      return !hasSnapshot || Boolean(keptAs) !== hasPdf;
    },
  };

  for await (const { type, orgId, data } of readTable(folder, 'records')) {
    const record = isMistaken[type] && JSON.parse(data);
    if (record && isMistaken[type](record)) {
      mistaken.push({ type, orgId, id: record.id });
    }
  }
  for await (const { orgId, hash } of readTable(folder, 'photoUploads')) {
    expectFile(orgId, photoKey(hash));
  }
  const orgIdByHandIn = new Map();
  for await (const { id, orgId } of readTable(folder, 'handIns')) {
    orgIdByHandIn.set(id, orgId);
  }
  for await (const { handInId, hash } of readTable(folder, 'handInPdfs')) {
    expectFile(orgIdByHandIn.get(handInId), pdfKey(hash));
  }
  return { lacking: [...lacking.values()], mistaken };
};
