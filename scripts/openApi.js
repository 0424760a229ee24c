// Writes docs/openapi.json from the schemas that the routes enforce.
import { writeFileSync } from 'node:fs';
import { createApp } from '../server/http/app.js';

const app = await createApp(null);
await app.ready();
writeFileSync(
  new URL('../docs/openapi.json', import.meta.url),
  JSON.stringify(app.swagger()),
);
await app.close();
