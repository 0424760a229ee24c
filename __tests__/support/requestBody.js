import { gunzipSync } from 'node:zlib';

// The JSON that an axios request carries, compressed or not; '' for any other.
export const readBodyText = ({ data }) => {
  if (data?.byteLength) {
    return gunzipSync(new Uint8Array(data)).toString();
  }
  return typeof data === 'string' ? data : '';
};
