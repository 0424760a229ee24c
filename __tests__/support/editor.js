import { screen, waitFor } from '@testing-library/react-native';
import { fillOrder, openApp, startCarrier, tap, type } from './app';

export const SEARCH = 'Search the catalog or name it';

export const seeButton = name => screen.findByRole('button', { name });

// A packer's app on a new item of a new order, with a roll from B1.
export const openEditor = async ({ lastNo = 100 } = {}) => {
  const carrier = await startCarrier();
  await openApp(carrier);
  await tap('New order');
  await fillOrder();
  await tap('Save order');
  await tap('Add item');
  await tap('Blue');
  await type('First number', '1');
  await type('Last number', String(lastNo));
  await tap('Start roll');
  await seeButton('Tag B1');
  return carrier;
};

// Passes once the server's live records of a type match.
export const expectOnServer = (carrier, recordType, expected) =>
  waitFor(
    async () =>
      expect(
        (await carrier.records())[recordType]
          .filter(record => !record.deleted)
          .sort((a, b) => a.tagNo - b.tagNo),
      ).toMatchObject(expected),
    { timeout: 10000 },
  );
