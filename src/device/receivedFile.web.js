import { chooseFiles } from './chooseFiles.web';

export async function pickReceivedFile() {
  const [file] = await chooseFiles({});
  if (!file) {
    return null;
  }
  return {
    size: file.size,
    read: async (at, length) =>
      new Uint8Array(await file.slice(at, at + length).arrayBuffer()),
    close: async () => {},
  };
}
