import { Command, Option } from 'commander';
import { startServer } from '../server.js';
import {
  dataOption,
  portOption,
  chooseStorage,
  webDistOption,
  wholeNumber,
} from './options.js';

const setting = (flags, description, variable) =>
  new Option(flags, description).env(variable);

export const serve = new Command('serve')
  .description('run the backend and serve the browser build')
  .addOption(dataOption())
  .addOption(
    setting('--host <address>', 'the address to listen on', 'HOST').default(
      '127.0.0.1',
    ),
  )
  .addOption(portOption())
  .addOption(webDistOption())
  .addOption(
    setting(
      '--trust-proxy <addresses>',
      'the proxy’s addresses',
      'TRUST_PROXY',
    ),
  )
  .addOption(
    setting(
      '--requests-per-minute <number>',
      'the limit for each user',
      'REQUESTS_PER_MINUTE',
    ).argParser(wholeNumber(1, 1e9)),
  )
  .addOption(
    setting('--log-level <level>', 'how much to log', 'LOG_LEVEL')
      .choices(['info', 'warn', 'error', 'silent'])
      .default('info'),
  )
  .action(async options => {
    const { url, close } = await startServer({
      ...options,
      ...chooseStorage(options),
      logger: { level: options.logLevel, stream: process.stderr },
    });
    process.once('SIGINT', close);
    process.once('SIGTERM', close);
    console.log(`Moving Inventory is listening on ${url}`);
  });
