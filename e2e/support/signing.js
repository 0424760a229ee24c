import { button, drawSignature } from './browser.js';

export const consentBox = page =>
  page.getByRole('checkbox', { name: /I agree to sign/ });

export const documentRow = (page, title, status = 'Signed') =>
  page.getByRole('button', { name: new RegExp(`^${title} .* ${status}$`) });

// From the opening of Signing to the first page that a signer sees.
export const startReview = async (phone, { withPickup } = {}) => {
  const { page } = phone;
  const start = button(page, 'Start review');
  await start.or(button(page, 'Continue')).waitFor();
  if (await start.isVisible()) {
    if (withPickup) {
      await phone.tap(page.getByText('Inventory and pickup'));
    }
    await phone.tap(start);
    const alone = button(page, 'Only I did');
    await alone.or(button(page, 'Continue')).waitFor();
    if (await alone.isVisible()) {
      await phone.tap(alone);
    }
  }
  await button(page, 'Continue').waitFor();
};

// `turn` is as the pad's caption has it: "1 of 2".
export const signTurn = async (phone, turn) => {
  await phone.page.getByText(new RegExp(`· ${turn}$`)).waitFor();
  await phone.tap(consentBox(phone.page));
  await drawSignature(phone.page);
  await phone.tap('Accept');
};

// From the review to the page where the copy can be shared.
export const signBoth = async phone => {
  await phone.tap('Continue');
  await signTurn(phone, '1 of 2');
  await signTurn(phone, '2 of 2');
  await phone.page.getByText('Signed by both parties').waitFor();
};

export const waitForPdfs = ({ page }) =>
  page
    .getByText('Making the PDF…')
    .first()
    .waitFor({ state: 'detached', timeout: 60_000 });

// Signs whatever Signing is opening for, and leaves it.
export const signAll = async (phone, options) => {
  await startReview(phone, options);
  await signBoth(phone);
  await waitForPdfs(phone);
  await phone.tap('Done');
};
