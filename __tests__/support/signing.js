import { act, screen, waitFor } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { tap, tapText } from './app';
import { phone } from './native/phone';

const SCRAWL = Array.from({ length: 20 }, (_, step) => ({
  x: 60 + step * 20,
  y: 100 + 50 * Math.sin(step),
}));

export const drawSignature = () =>
  act(async () => {
    fireGestureHandler(getByGestureTestId('signature-pen'), SCRAWL);
  });

export const giveConsent = () => tap(/I agree to sign/, 'checkbox');

// From the opening of Signing to the first page that a signer sees.
export const startReview = async ({ withPickup } = {}) => {
  await screen.findByRole('button', { name: /^(Start review|Continue)$/ });
  if (screen.queryByText('Start review')) {
    if (withPickup) {
      await tapText('Inventory and pickup');
    }
    await tap('Start review');
    if (screen.queryByText('Only I did')) {
      await tap('Only I did');
    }
  }
  await screen.findByText('Please review');
};

// `turn` is as the pad's caption has it: "1 of 2".
export const signTurn = async turn => {
  await screen.findByText(new RegExp(`· ${turn}$`));
  await giveConsent();
  await drawSignature();
  await tap('Accept');
};

// From the review to the page where the copy can be shared.
export const signBoth = async () => {
  await tap('Continue');
  await signTurn('1 of 2');
  await signTurn('2 of 2');
  await screen.findByText('Signed by both parties');
};

export const waitForPdfs = () =>
  waitFor(
    () => expect(screen.queryAllByText('Making the PDF…').length).toBe(0),
    {
      timeout: 60000,
    },
  );

// Signs whatever Signing is opening for, and leaves it.
export const signAll = async options => {
  await startReview(options);
  await signBoth();
  await waitForPdfs();
  await tap('Done');
};

// Presses a button that shares, and gives the files that left the phone.
export const shareWith = async name => {
  const before = phone.sharedFiles().length;
  await tap(name);
  await waitFor(() => {
    expect(phone.sharedFiles().length).toBeGreaterThan(before);
    expect(screen.getByRole('button', { name })).toBeEnabled();
  });
  return phone.sharedFiles().slice(before);
};

// From a list of documents, and back to it: the signed inventory's bytes.
export const shareInventory = async () => {
  await tapText('Inventory');
  const [{ bytes }] = await shareWith('Share');
  await tap('Back');
  return bytes;
};
