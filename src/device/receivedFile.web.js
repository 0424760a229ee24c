import { chooseFiles } from './chooseFiles.web';

export const watchOpenedFiles = () => () => {};

export const pickReceivedFile = async () => (await chooseFiles({}))[0] ?? null;

export const openReceivedFile = async file => ({
  size: file.size,
  read: async (at, length) =>
    new Uint8Array(await file.slice(at, at + length).arrayBuffer()),
  close: async () => {},
});
