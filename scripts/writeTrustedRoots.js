// Android 7.0 predates Let's Encrypt's roots, so the app carries Node's copies.
import { X509Certificate } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { rootCertificates } from 'node:tls';

const folder = new URL('../android/app/src/main/res/raw/', import.meta.url);
const roots = rootCertificates.filter(pem =>
  /^CN=ISRG Root /m.test(new X509Certificate(pem).subject),
);
if (roots.length === 0) {
  throw new Error('This Node has no ISRG root certificate.');
}
mkdirSync(folder, { recursive: true });
writeFileSync(
  new URL('lets_encrypt_roots.pem', folder),
  `${roots.join('\n')}\n`,
);
