import { safeFileName } from './safeFileName';

export async function shareFile(folder, path, { fileName, mimeType }) {
  const link = Object.assign(document.createElement('a'), {
    href: await folder.uri(path),
    download: safeFileName(fileName),
    type: mimeType,
  });
  link.click();
}

export async function shareFiles(folder, files, mimeType) {
  for (const { path, fileName } of files) {
    await shareFile(folder, path, { fileName, mimeType });
  }
}
