import { safeFileName } from './safeFileName';

export async function shareFile(folder, path, { fileName, mimeType }) {
  const link = Object.assign(document.createElement('a'), {
    href: await folder.uri(path),
    download: safeFileName(fileName),
    type: mimeType,
  });
  link.click();
}
