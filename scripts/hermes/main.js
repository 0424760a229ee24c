/* global print */
import './newerBuiltIns.js';
import '../../src/device/textDecoder.js';
import { runJob } from './job.js';

runJob().then(
  answers => print(JSON.stringify(answers)),
  error => print(JSON.stringify({ error: `${error.stack}` })),
);
