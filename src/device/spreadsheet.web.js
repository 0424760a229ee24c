import { chooseFiles } from './chooseFiles.web';

export async function pickSpreadsheet() {
  const [file] = await chooseFiles({ accept: '.xlsx,.csv,.tsv,.txt,text/*' });
  return file ? { name: file.name, blob: file } : null;
}
