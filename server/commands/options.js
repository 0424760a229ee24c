import { InvalidArgumentError, Option } from 'commander';
import { openBackend } from '../backend.js';

export const dataOption = () =>
  new Option('--data <dir>', 'the folder for the database and media')
    .env('DATA_DIR')
    .default('data');

export const orgOption = () =>
  new Option('--org <id or name>', 'the organisation, if there are several');

export const urlOption = () =>
  new Option('--url <address>', 'the server’s address, for links')
    .env('PUBLIC_URL')
    .default(`http://127.0.0.1:${process.env.PORT ?? 8080}`)
    .argParser(text => {
      if (!/^https?:$/.test(URL.parse(text)?.protocol)) {
        throw new InvalidArgumentError('Start it with https://');
      }
      return text;
    });

export const wholeNumber = (min, max) => text => {
  if (!/^\d+$/.test(text) || text < min || text > max) {
    throw new InvalidArgumentError(`Give a number from ${min} to ${max}.`);
  }
  return Number(text);
};

export const portOption = () =>
  new Option('--port <number>', 'the port; 0 picks a free one')
    .env('PORT')
    .default(8080)
    .argParser(wholeNumber(0, 65535));

export const webDistOption = () =>
  new Option('--web-dist <dir>', 'the browser build').env('WEB_DIST');

// The database's address holds a password, so it is never an argument.
export const chooseStorage = ({ data }) => ({
  dataDir: data,
  databaseUrl: process.env.DATABASE_URL,
});

export const withBackend = async (options, work, settings) => {
  const backend = await openBackend({ ...chooseStorage(options), ...settings });
  try {
    return await work(backend);
  } finally {
    await backend.close();
  }
};

export const printInvite = (email, inviteUrl, { url }) =>
  console.log(
    `Give ${email} this link. It works once, within 7 days:\n${new URL(inviteUrl, url)}`,
  );
