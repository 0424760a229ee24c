import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import * as v from 'valibot';
import {
  AppFrame,
  ConfirmDialog,
  Dropdown,
  List,
  ListRow,
  PillButton,
  Scanner,
  Screen,
  Sheet,
  showToast,
  SignaturePad,
  TextField,
  hideToast,
  useForm,
} from '../../src/components';
import { phone } from '../support/native/phone';

const show = children => {
  render(
    <AppFrame>
      <Screen title="Parts">{children}</Screen>
    </AppFrame>,
  );
  // The last test's window may still be leaving.
  act(() => jest.advanceTimersByTime(200));
};
const button = name => screen.getByRole('button', { name });
const press = name =>
  act(async () => {
    fireEvent.press(button(name));
  });
const waitOutDoubleTap = () => act(() => jest.advanceTimersByTime(400));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(hideToast);
  jest.useRealTimers();
});

test('a second tap is ignored until the first has finished', async () => {
  let finish;
  const save = jest.fn(() => new Promise(resolve => (finish = resolve)));
  show(<PillButton label="Save" onPress={save} />);
  await act(async () => {
    fireEvent.press(button('Save'));
    fireEvent.press(button('Save'));
  });
  expect(save).toHaveBeenCalledTimes(1);
  await act(async () => finish());
  await press('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('a resting button ignores a double tap on an instant action', async () => {
  const repeat = jest.fn();
  show(<PillButton label="Again" restMs={400} onPress={repeat} />);
  await press('Again');
  await press('Again');
  expect(repeat).toHaveBeenCalledTimes(1);
  waitOutDoubleTap();
  await press('Again');
  expect(repeat).toHaveBeenCalledTimes(2);
});

test('a double tap never reaches the pill that takes another’s place', async () => {
  const accept = jest.fn();
  const Steps = () => {
    const [hasRead, setRead] = useState(false);
    return hasRead ? (
      <PillButton label="Accept" onPress={accept} />
    ) : (
      <PillButton label="Continue" onPress={() => setRead(true)} />
    );
  };
  show(<Steps />);
  await press('Continue');
  await press('Accept');
  expect(accept).not.toHaveBeenCalled();
  waitOutDoubleTap();
  await press('Accept');
  expect(accept).toHaveBeenCalledTimes(1);
});

test('a failed action shows its cause', async () => {
  const fail = () => Promise.reject(new Error('The disk is full.'));
  show(<PillButton label="Save" onPress={fail} />);
  await press('Save');
  expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
});

const rollSchema = v.object({
  prefix: v.pipe(v.string(), v.trim(), v.maxLength(3, 'At most 3 letters.')),
  colour: v.string(),
});

const RollSheet = ({ onSave }) => {
  const [visible, setVisible] = useState(true);
  const form = useForm(rollSchema, { prefix: '', colour: 'blue' });
  return (
    <Sheet visible={visible} title="Roll" onClose={() => setVisible(false)}>
      <TextField label="Prefix" {...form.field('prefix')} />
      <Dropdown
        label="Colour"
        options={[
          { value: 'blue', label: 'Blue' },
          { value: 'red', label: 'Red' },
        ]}
        {...form.field('colour')}
      />
      <PillButton label="Save" onPress={form.submit(onSave)} />
    </Sheet>
  );
};

test('a form in a sheet keeps bad input, and saves it once corrected', async () => {
  const onSave = jest.fn();
  show(<RollSheet onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Prefix'), 'a dictated phrase');
  await press('Save');
  expect(screen.getByText('At most 3 letters.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('a dictated phrase')).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Prefix'), ' B ');
  expect(screen.queryByText('At most 3 letters.')).toBeNull();
  await press('Colour: Blue');
  await press('Red');
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({ prefix: 'B', colour: 'red' });
});

test('Android’s back button closes a sheet', () => {
  show(<RollSheet />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByLabelText('Prefix')).toBeNull();
});

test('a toast outlives the dialog over a sheet that raised it', async () => {
  const Asking = () => {
    const [visible, setVisible] = useState(true);
    return (
      <ConfirmDialog
        visible={visible}
        onConfirm={() => showToast('Removed.')}
        onClose={() => setVisible(false)}
      />
    );
  };
  show(
    <Sheet visible title="Crew">
      <Asking />
    </Sheet>,
  );
  await press('Confirm');
  expect(screen.queryByText('Confirm')).toBeNull();
  expect(screen.getByText('Removed.')).toBeOnTheScreen();
});

test('a dialog moves from asking through failed to done', async () => {
  const onClose = jest.fn();
  const onConfirm = jest.fn().mockRejectedValueOnce(new Error('No network.'));
  show(
    <ConfirmDialog
      visible
      title="Close the shipment?"
      doneMessage="Closed."
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  await press('Confirm');
  expect(screen.getByText('No network.')).toBeOnTheScreen();
  waitOutDoubleTap();
  await press('Try again');
  expect(screen.getByText('Closed.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
  waitOutDoubleTap();
  await press('Done');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the pad adds a stroke to those before, inside its box', async () => {
  const onChange = jest.fn();
  show(<SignaturePad value="M1 1L9 9" onChange={onChange} />);
  act(() =>
    fireGestureHandler(getByGestureTestId('signature-pen'), [
      { x: 10.4, y: 20 },
      { x: 10.4, y: 20 },
      { x: 100, y: 80 },
      { x: 900, y: -5 },
    ]),
  );
  expect(onChange).toHaveBeenLastCalledWith(
    'M1 1L9 9M10 20Q100 80 350 40L600 0',
  );
  await press('Clear');
  expect(onChange).toHaveBeenLastCalledWith('');
});

test('a list of 2,000 mounts only some rows', async () => {
  const data = Array.from({ length: 2000 }, (_, id) => ({ id: `B${id}` }));
  show(
    <List data={data} renderItem={({ item }) => <ListRow title={item.id} />} />,
  );
  expect(await screen.findByText('B1')).toBeOnTheScreen();
  expect(screen.getAllByText(/^B\d+$/).length).toBeLessThan(100);
});

test('a code held before the scanner acts and buzzes once', async () => {
  const onCode = jest.fn();
  show(<Scanner onCode={onCode} />);
  await screen.findByTestId('camera');
  await act(async () => phone.scan('B5'));
  await act(async () => phone.scan('B5'));
  expect(onCode.mock.calls).toEqual([['B5', 'scanned']]);
  expect(phone.buzzes()).toHaveLength(1);
});

test('a denied camera leaves Settings and typing, and a refused code stays', async () => {
  phone.setCamera('denied');
  const onCode = jest.fn().mockRejectedValue(new Error('No such tag.'));
  show(<Scanner onCode={onCode} />);
  await screen.findByText('Camera access is off');
  await press('Open Settings');
  expect(phone.timesSettingsOpened()).toBe(1);
  fireEvent.changeText(screen.getByLabelText('Tag number'), 'b 5');
  await press('Enter');
  expect(onCode).toHaveBeenCalledWith('b 5', 'typed');
  expect(screen.getByText('No such tag.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('b 5')).toBeOnTheScreen();
});
