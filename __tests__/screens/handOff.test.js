import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cancelHandOff, currentHandOff } from '../../src/domain/custody';
import {
  openApp,
  openShipment,
  restartApp,
  setOnline,
  startCarrier,
  syncSoon,
  tap,
  tapText,
  type,
} from '../support/app';
import {
  afterTroubledPickup,
  cell,
  checkPieces,
  openHandOff,
  seeCell,
  startPickup,
  withOpenPickup,
} from '../support/handOff';
import { phone } from '../support/native/phone';
import { furnish } from '../support/smallHouse';

jest.setTimeout(60000);

const see = text => screen.findByText(text);

const openDetails = () =>
  act(async () => {
    fireEvent.press(screen.getByTestId('touched-piece'));
  });

describe('starting a hand-off', () => {
  test('waits for the shipment to be downloaded', async () => {
    const carrier = await startCarrier();
    await carrier.addShipment(carrier.packer, { build: furnish });
    await openApp(carrier, carrier.driver);
    await type('Number, customer or city', 'AB-204471');
    await see('AB-204471');
    await setOnline(carrier, false);
    await tapText('AB-204471');

    await screen.findByRole('button', { name: 'Hand-off', disabled: true });
    await setOnline(carrier, true);
    await tap('Hand-off');
    await see('Start pickup');
  });

  test('needs an outside party’s company, and the receiver can change', async () => {
    await openHandOff();
    await tap('Outside party');
    await type('Receiver’s name', 'Lee Park');
    await tap('Start pickup');
    await see('Name their company');
    await type('Company', 'Mesa Storage');
    await tap('Start pickup');
    await checkPieces(['B1']);
    await tap('Back');
    await see('Lee Park (Mesa Storage)');

    await tap('Change the receiver');
    await type('Receiver’s name', 'Kim Park');
    await tap('Save');
    await see('Kim Park (Mesa Storage)');
    expect(screen.getByText('1 of 6 checked')).toBeOnTheScreen();
  });

  test('starts afresh after a cancellation', async () => {
    await startPickup();
    await checkPieces(['B1']);
    await tap('Back');
    await tap('Cancel hand-off');
    await tap('Cancel it');
    await tap('Start pickup');
    await seeCell('B1', 'Not checked');
  });
});

describe('the check-off', () => {
  test('keeps every one of a burst of taps, through a restart', async () => {
    await startPickup();
    await seeCell('B9');
    await act(async () => {
      for (const tag of ['B1', 'B2', 'B2', 'B6', 'B9']) {
        fireEvent.press(screen.getByRole('button', { name: cell(tag) }));
      }
    });
    await see('4 of 6 checked');
    await tap('Undo');
    await seeCell('B9', 'Not checked');

    await restartApp();
    await openShipment();
    await tap('Hand-off');
    await tap('Resume');
    await seeCell('B2', 'Present');
    expect(screen.getByText('3 of 6 checked')).toBeOnTheScreen();
  });

  test('says so when a tap could not be saved', async () => {
    await startPickup();
    phone.setDiskFull(true);
    await checkPieces(['B1']);
    await see(/storage|space|full/i);
    await seeCell('B1', 'Not checked');
  });

  test('scans on and on, with a buzz for each tag', async () => {
    const { carrier } = await startPickup();
    await tap('Scan tags');
    await screen.findByTestId('camera');
    for (const [code, reply] of [
      ['B-002', '1 of 6 checked'],
      ['4006381333931', '2 of 6 checked'],
      ['B2', 'B2 was checked already.'],
      ['B3', 'B3 is void: Torn'],
      ['R77', 'R77 is not on this checklist'],
    ]) {
      await act(async () => phone.scan(code));
      await see(reply);
    }
    expect(phone.buzzes().filter(one => one === 'impactMedium')).toHaveLength(
      5,
    );
    await waitFor(async () => {
      const { checks } = await carrier.records();
      expect(checks.map(({ method }) => method)).toEqual([
        'scanned',
        'scanned',
      ]);
    });
  });

  test('takes numbers from the keypad, on either roll', async () => {
    await startPickup(move => {
      furnish(move);
      move.addRoll('G', { colour: 'green' });
      move.addItem('G8', { name: 'Ladder' });
    });
    await tap('Keypad', 'tab');
    await tap('8');
    await see('Table, dining');
    await tap(/Change the roll/);
    await tap('Check this tag');
    await see('G8 Ladder');
    await tap('5');
    await see('G5 is not on this checklist');
    expect(screen.getByText('1 of 7 checked')).toBeOnTheScreen();
  });

  test('marks the rest of one room only when confirmed', async () => {
    await startPickup();
    await tap('By room', 'tab');
    await tap('Mark the rest of Living room present');
    await see('Mark 3 items in Living room present?');
    await tap('Cancel');
    expect(screen.getByText('0 of 6 checked')).toBeOnTheScreen();
    await tap('Mark the rest of Living room present');
    await tap('Mark present');
    await see('3 of 3');
    expect(screen.getByText('3 of 6 checked')).toBeOnTheScreen();
  });

  test('lets checked rows leave Outstanding after a pause', async () => {
    await startPickup();
    await tap('Outstanding 6', 'tab');
    await tapText('TV, 55 in');
    await see('Outstanding 5');
    await waitFor(() => expect(screen.queryByText('TV, 55 in')).toBeNull());
    await tap('Mark all present');
    await tap('Mark present');
    await see('Nothing is outstanding');
  });

  test('records a line as partly short', async () => {
    await startPickup();
    await checkPieces(['B7']);
    await tap('Short');
    await tap('Decrease pieces here');
    await tap('Save 2 short');
    await seeCell('B7', 'Partly short');
    expect(screen.getByText(/2 of 4 here/)).toBeOnTheScreen();
  });

  test('shows earlier damage beside new damage, whose form outlives the app', async () => {
    const { carrier } = await startPickup();
    await checkPieces(['B1']);
    await tap('Damage');
    await see(/^Soiled/);
    await tap('Gouged');
    await tap('Camera');
    await see('1 of 6 photos');

    await restartApp();
    await openShipment();
    await tap('Hand-off');
    await tap('Resume');
    await see(/^New damage · B1/);
    await tap('Done');
    await seeCell('B1', 'New damage');
    await tap('Undo');
    await see(/B1 has new damage/);
    await waitFor(async () => {
      const { damages, photos } = await carrier.records();
      const finding = damages.find(damage => damage.handOffId);
      expect(finding.conditionCodes).toEqual(['G']);
      expect(photos.filter(one => one.ownerId === finding.id)).toHaveLength(1);
    });
  });

  test('helps to find a missing piece, and matches an extra to it', async () => {
    await startPickup();
    await checkPieces(['B6']);
    await tap('Missing');
    await seeCell('B6', 'Missing');
    await openDetails();
    await see('Where to look');
    for (const fact of ['Living room', 'Ben Okafor', 'Books', 'TV, 55 in']) {
      expect(screen.getByText(fact)).toBeOnTheScreen();
    }
    await tap('Close');

    await tap('Extra piece');
    await tap('Log it');
    await see('Describe the piece');
    await type('What is it?', 'Box of books');
    await tap('Log it');
    await tapText('Carton, 1.5 cu ft');
    await seeCell('B6', 'Present');
    await tap('Undo');
    await seeCell('B6', 'Not checked');
    expect(screen.getByText('1 extra')).toBeOnTheScreen();
  });

  test('follows another phone’s checks, and its cancellation', async () => {
    const { carrier, move } = await openHandOff(withOpenPickup);
    await tap('Resume');
    await checkPieces(['B1']);
    move.check('B8');
    await carrier.send(move);
    await syncSoon();
    await seeCell('B8', 'Present');
    expect(screen.getByText('2 of 6 checked')).toBeOnTheScreen();

    move.save(
      cancelHandOff(move.job, { handOffId: currentHandOff(move.job).id }),
    );
    await carrier.send(move);
    await syncSoon();
    await see('This hand-off was canceled');
  });
});

describe('after a troubled pickup', () => {
  test('the earlier shortage is listed apart and is not counted', async () => {
    await openHandOff(afterTroubledPickup);
    expect(screen.getByText('Maria Schmidt to Ben Okafor')).toBeOnTheScreen();
    await tap('Start delivery');
    await see('Missing before this hand-off');
    await checkPieces(['B6']);
    await seeCell('B6', 'Found');
    expect(screen.getByText('0 of 5 checked')).toBeOnTheScreen();
  });

  test('a receipt for found pieces needs one to be found', async () => {
    await openHandOff(afterTroubledPickup);
    await tap('Piece found');
    await tap('Start pickup');
    await tap('Sign');
    await see('Check the pieces that were found');
    await checkPieces(['B6']);
    await see('1 of 1 found');
  });

  test('a piece’s history says in whose custody its damage appeared', async () => {
    await openHandOff(afterTroubledPickup);
    await tap('Start delivery');
    await checkPieces(['B8']);
    await see('Pickup: chipped');
    await openDetails();
    await tap('History');
    await see('First appeared in the custody of Maria Schmidt');
    expect(screen.getByText('Present, tapped · Ben Okafor')).toBeOnTheScreen();
  });
});
