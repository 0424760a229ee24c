import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { markRestPresent } from '../../src/domain/custody/index';
import {
  openApp,
  openShipment,
  signIn,
  startCarrier,
  syncSoon,
  tap,
  tapText,
  type,
} from '../support/app';
import { phone } from '../support/native/phone';
import {
  drawSignature,
  giveConsent,
  shareWith,
  signBoth,
  signTurn,
  startReview,
  waitForPdfs,
} from '../support/signing';
import { furnish } from '../support/smallHouse';

jest.setTimeout(90000);

const openSigning = async (build = furnish) => {
  const carrier = await startCarrier();
  const move = await carrier.addShipment(carrier.packer, { build });
  await openApp(carrier);
  await openShipment();
  await screen.findByText('TV, 55 in');
  await tap('Review & sign');
  return { carrier, move };
};

const onServer = async (carrier, recordType, count) => {
  let records;
  await waitFor(async () => {
    records = (await carrier.records())[recordType];
    expect(records).toHaveLength(count);
  });
  return records;
};

test('the crew is warned first, and a tag used twice blocks signing', async () => {
  await openSigning(move => {
    furnish(move);
    move.addItem('B1', { id: 'second-B1', name: 'Lamp' });
  });
  await screen.findByText('Retag before signing. Used twice: B1');
  expect(screen.getByText(/^2 tags neither used nor void/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start review' })).toBeDisabled();
});

test('a signer cannot leave by the system’s back button or a stray tap', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await openSigning();
  const [[, pressBack]] = listening.mock.calls;
  await startReview();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await act(async () => pressBack());
  await screen.findByText('Leave without signing?');
  expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  await tap('Stay');
  expect(screen.getByText('Please review')).toBeOnTheScreen();

  await tap('Crew: unlock');
  await tap('I am on the crew', 'checkbox');
  await tap('Leave');
  await screen.findByRole('button', { name: 'Add item' });
});

test('a signature needs a name, consent and ink, but no position', async () => {
  phone.setPosition('no_fix');
  const { carrier } = await openSigning();
  await startReview();
  await tap('Continue');
  await screen.findByText(/^1 photo not on this phone/);
  await type('Name', ' ');
  await tap('Accept');
  await screen.findByText('Enter your name');
  await type('Name', 'Ana 李 ᚠ');
  await screen.findByText(/^The PDF cannot draw ᚠ/);
  await tap('Accept');
  await screen.findByText('Agree to sign electronically first');
  await giveConsent();
  await tap('Accept');
  await screen.findByText('Sign in the box');
  await drawSignature();
  await tap('Accept');
  await signTurn('2 of 2');
  await waitForPdfs();

  const signatures = await onServer(carrier, 'signatures', 2);
  expect(signatures.map(one => [one.signerName, one.gps]).sort()).toEqual([
    ['Ana 李 ᚠ', null],
    ['Maria Schmidt', null],
  ]);
});

test('a change from another phone starts the signing again', async () => {
  const { carrier, move } = await openSigning();
  await startReview();
  await tap('Continue');
  await signTurn('1 of 2');
  await screen.findByText('Customer · 2 of 2');

  move.edit('items', 'B2', { name: 'TV, 65 in' });
  await carrier.send(move);
  await syncSoon();
  await screen.findByText(/^The paperwork changed after it was reviewed/);
  expect(screen.getByText('TV, 65 in')).toBeOnTheScreen();

  await signBoth();
  await waitForPdfs();
  const [{ id }] = await onServer(carrier, 'documents', 1);
  const signed = await carrier.apiOf(carrier.admin).downloadSnapshot(id);
  expect(signed).toContain('TV, 65 in');
});

test('an open signature is there again after a 401 and a new sign-in', async () => {
  const { carrier } = await openSigning();
  await startReview();
  await tap('Continue');
  await signTurn('1 of 2');
  await screen.findByText('Customer · 2 of 2');
  await giveConsent();
  await drawSignature();

  carrier.backend.failWith(401, { times: 1 });
  await syncSoon();
  await signIn(carrier, carrier.packer);
  await openShipment();
  await tap('Review & sign');
  await screen.findByText('Customer · 2 of 2');
  await tap('Accept');
  await screen.findByText('Signed by both parties');
  await waitForPdfs();
});

test('a refusal is signed by the crew alone, and never shown as signed', async () => {
  const { carrier } = await openSigning();
  await startReview();
  await tap('Can’t sign');
  await tap('Continue');
  await screen.findByText('Say why they did not sign');
  await tap('Refuses to sign');
  await tap('Continue');
  await screen.findByText('Maria Schmidt refused to sign.');
  await signTurn('1 of 1');
  await screen.findByText('Recorded as not signed');
  await waitForPdfs();
  await tap('Done');
  await tap('Paperwork');
  await screen.findByText('Refused');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
  expect(screen.queryByText('Signed')).toBeNull();
  const [signature] = await onServer(carrier, 'signatures', 1);
  expect(signature.signerName).toBe('Ana Ruiz');
});

test('one tap shares every document of a sitting, and the claim file holds them', async () => {
  await openSigning();
  await startReview({ withPickup: true });
  await signBoth();
  const copies = await shareWith('Share copy');
  expect(copies.map(({ fileName }) => fileName.split('_')[2])).toEqual([
    'Inventory',
    'Hand-off-receipt-pickup',
  ]);

  await tap('Done');
  await tap('Paperwork');
  await tapText('Share the claim file');
  await screen.findByText(/^1 file not on this phone/);
  await waitFor(() => expect(phone.sharedFiles()).toHaveLength(3));
  const { fileName, bytes } = phone.sharedFiles()[2];
  expect(fileName).toBe('AB-204471_Maria-Schmidt_claim-file.zip');
  expect(copies.every(copy => bytes.includes(copy.bytes))).toBe(true);
});

test('a remark on an item that a colleague deletes can be seen and removed', async () => {
  const { carrier, move } = await openSigning();
  await startReview();
  await tap('I disagree: B2');
  await type('In your own words', 'Not my TV');
  await tap('Save remark');
  await tap('Can’t sign');
  await type('What happened (optional)', 'Gone to work');

  move.edit('items', 'B2', { deleted: true });
  await carrier.send(move);
  await syncSoon();
  await screen.findByText(/^The paperwork changed .* Changed: B2\.$/);
  expect(screen.getByDisplayValue('Gone to work')).toBeOnTheScreen();

  await tap('Cancel');
  await tap('Remarks 1', 'tab');
  await screen.findByText('Not my TV');
  expect(screen.getByText(/Since deleted from the/)).toBeOnTheScreen();
  await tap('Edit remark: B2');
  await tap('Remove remark');
  await screen.findByText('No remarks were made.');
});

test('a remark made before a refusal is in the item’s history', async () => {
  await openSigning(move => {
    furnish(move);
    move.sign({
      purpose: 'inventory',
      refusal: { side: 'giving', reason: 'refused' },
      remarks: [{ side: 'giving', itemId: 'B1', text: 'It was clean' }],
    });
  });
  await screen.findByText('Before signing');
  await tap('Back');
  await tapText('Sofa, 3 cushion');
  await tap('More actions');
  await tapText('History');
  await screen.findByText('It was clean');
  expect(screen.getByText('Maria Schmidt says')).toBeOnTheScreen();
});

describe('a delivery', () => {
  const openCheckOff = async check => {
    const carrier = await startCarrier();
    await carrier.addShipment(carrier.driver, {
      build: move => {
        furnish(move);
        move.sign({ purpose: 'inventoryAndPickup' });
        check(move, move.start('delivery', { kind: 'customer' }));
      },
    });
    await openApp(carrier, carrier.driver);
    await tap('Paperwork', 'tab');
    await tapText('Schmidt · AB-204471');
    await screen.findByText('Hand-off receipt: delivery');
    await tap('Go to check-off');
    return carrier;
  };

  test('shows the receiver what is wrong, and prints a remark on any piece', async () => {
    const carrier = await openCheckOff((move, handOffId) => {
      move.check('B6', { result: 'missing' });
      const gouge = { conditionCodes: ['G'], locationCodes: ['top'] };
      move.addFinding('B1', gouge);
      move.save(markRestPresent(move.job, { handOffId }));
    });
    await tap('Sign');
    await startReview();
    await screen.findByText('6 listed = 5 received + 1 missing');
    expect(screen.getByText('New damage: gouged, top')).toBeOnTheScreen();
    expect(screen.getByText('Soiled: left arm (at origin)')).toBeOnTheScreen();

    await tap('Every line 6', 'tab');
    await tap('I disagree: B9');
    await type('In your own words', 'I have not seen the mirror');
    await tap('Save remark');
    await screen.findByText('Maria Schmidt says');
    await signBoth();
    await waitForPdfs();

    const documents = await onServer(carrier, 'documents', 4);
    const { id } = documents.find(({ kind }) => kind === 'exception');
    const signed = await carrier.apiOf(carrier.admin).downloadSnapshot(id);
    expect(JSON.parse(signed).remarks).toMatchObject([
      { side: 'receiving', tag: 'B9', text: 'I have not seen the mirror' },
    ]);
  });

  test('stays open when the receiver is absent, with items unchecked', async () => {
    const carrier = await openCheckOff(move => move.check('B1'));
    await tap('More actions');
    await tapText('Record a refusal or absence');
    await tap('Is not here');
    await tap('Continue');
    await screen.findByText('Maria Schmidt was absent and did not sign.');
    await signTurn('1 of 1');
    await screen.findByText('Absent');
    await waitForPdfs();
    await onServer(carrier, 'documents', 3);
    const { handOffs } = await carrier.records();
    expect(handOffs.find(one => one.event === 'delivery').state).toBe('open');
  });
});
