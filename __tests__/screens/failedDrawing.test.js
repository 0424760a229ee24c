import { screen } from '@testing-library/react-native';
import { openApp, openShipment, startCarrier, tap, type } from '../support/app';
import { expectOnServer, openEditor, SEARCH } from '../support/editor';

const mockFaults = { tag: null, editor: false };

jest.mock('../../src/components/TagSticker', () => {
  const { default: TagSticker } = jest.requireActual(
    '../../src/components/TagSticker',
  );
  return props => {
    if (props.label === mockFaults.tag) {
      throw new Error('A bad record');
    }
    return <TagSticker {...props} />;
  };
});

jest.mock('../../src/screens/editor/useLeaving', () => {
  const { default: leaving } = jest.requireActual(
    '../../src/screens/editor/useLeaving',
  );
  return (...args) => {
    if (mockFaults.editor) {
      throw new Error('A bad screen');
    }
    return leaving(...args);
  };
});

beforeEach(() => {
  Object.assign(mockFaults, { tag: null, editor: false });
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => console.error.mockRestore());

test('an item that cannot be drawn fails alone, and can be tried again', async () => {
  const carrier = await startCarrier();
  await carrier.addShipment(carrier.packer, {
    build: move =>
      ['Sofa', 'Piano', 'Lamp'].forEach((name, at) =>
        move.addItem(`B${at + 1}`, { name }),
      ),
  });
  mockFaults.tag = 'B2';
  await openApp(carrier);
  await openShipment();

  await screen.findByText('Lamp');
  expect(screen.getByText('Sofa')).toBeOnTheScreen();
  expect(screen.queryByText('Piano')).toBeNull();
  expect(screen.getAllByText('This could not be shown')).toHaveLength(1);

  mockFaults.tag = null;
  await tap('Try again');
  await screen.findByText('Piano');
});

test('a screen that fails keeps the item in hand, and has two ways on', async () => {
  const carrier = await openEditor();
  mockFaults.editor = true;
  await type(SEARCH, 'dresser');
  await screen.findByText('This screen could not be shown');
  expect(screen.getByText('A bad screen')).toBeOnTheScreen();

  await tap('Back');
  await tap('Add item');
  await screen.findByText('This screen could not be shown');

  mockFaults.editor = false;
  await tap('Try again');
  expect(await screen.findByLabelText(SEARCH)).toHaveDisplayValue('dresser');
  await tap('Dresser, double');
  await tap('Save');
  await expectOnServer(carrier, 'items', [
    { name: 'Dresser, double', tagLabel: 'B1' },
  ]);
});
