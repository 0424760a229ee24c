import { chooseFiles } from './chooseFiles.web';

export async function pickTextFile() {
  const [file] = await chooseFiles({ accept: '.csv,.tsv,.txt,text/*' });
  return file ? { name: file.name, blob: file } : null;
}
