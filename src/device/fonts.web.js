import { DeviceError } from './DeviceError';

// The build copies the fonts here, and the service worker keeps them.
export async function readFont({ fileName }) {
  const reply = await fetch(`/fonts/${fileName}`).catch(() => null);
  if (!reply?.ok) {
    throw new DeviceError('font_missing');
  }
  return new Uint8Array(await reply.arrayBuffer());
}
