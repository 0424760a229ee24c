import { safeFileName } from './safeFileName';

export async function shareFile(folder, path, { fileName, mimeType }) {
  const link = Object.assign(document.createElement('a'), {
    href: await folder.uri(path),
    download: safeFileName(fileName),
    type: mimeType,
  });
  link.click();
}

const DOWNLOAD_STARTS_WITHIN_MS = 60000;

// The download outlasts the call, so it gets a copy that the browser holds.
export async function shareFileOnce(folder, path, details) {
  const uri = URL.createObjectURL(new Blob([await folder.readBytes(path)]));
  await folder.remove(path);
  await shareFile({ uri: () => uri }, path, details);
  setTimeout(URL.revokeObjectURL, DOWNLOAD_STARTS_WITHIN_MS, uri);
}

export async function shareFiles(folder, files, mimeType) {
  for (const { path, fileName } of files) {
    await shareFile(folder, path, { fileName, mimeType });
  }
}
