import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text, View } from 'react-native';
import AppWindow from '../../src/device/AppWindow';

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const pressBack = () => fireEvent(modals()[0], 'requestClose');

const windowOf = (name, onClose, inside) => (
  <AppWindow key={name} label={name} onClose={onClose}>
    <Text>{name}</Text>
    {inside}
  </AppWindow>
);

test('windows inside a window share its modal, and Back reaches the top one', async () => {
  const [closeSheet, closePhoto, closeQuestion] = [1, 2, 3].map(() =>
    jest.fn(),
  );
  const question = windowOf('Question', closeQuestion);
  render(
    windowOf('Sheet', closeSheet, windowOf('Photo', closePhoto, question)),
  );
  expect(modals()).toHaveLength(1);
  expect(screen.getByText('Question')).toBeVisible();
  expect(screen.queryByText('Sheet')).toBeNull();
  pressBack();
  expect(closeQuestion).toHaveBeenCalledTimes(1);

  screen.update(windowOf('Sheet', closeSheet));
  expect(screen.getByText('Sheet')).toBeVisible();
  pressBack();
  expect(closeSheet).toHaveBeenCalledTimes(1);
  expect(closePhoto).not.toHaveBeenCalled();
});

test('a window beside another shares its modal, and outlives it', async () => {
  render(<View>{[windowOf('First'), windowOf('Second')]}</View>);
  expect(await screen.findByText('Second')).toBeVisible();
  expect(modals()).toHaveLength(1);

  screen.update(<View>{[windowOf('Second')]}</View>);
  expect(await screen.findByText('Second')).toBeVisible();
  expect(modals()).toHaveLength(1);
});

test('a window that replaces another waits until that one has gone', async () => {
  render(<View>{[windowOf('First')]}</View>);
  await screen.findByText('First');
  screen.update(<View>{[windowOf('Second')]}</View>);
  expect(modals()).toHaveLength(0);
  expect(await screen.findByText('Second')).toBeVisible();
});
