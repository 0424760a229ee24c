import { randomBytes } from 'node:crypto';
import { runInNewContext } from 'node:vm';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import TextField from '../../src/components/TextField';
import Viewfinder from '../../src/components/Viewfinder';
import AppWindow from '../../src/device/AppWindow';
import BarcodeCamera from '../../src/device/BarcodeCamera';
import DatePicker from '../../src/device/DatePicker';
import { openFolder } from '../../src/device/files';
import PdfView from '../../src/device/PdfView';
import { requestCamera } from '../../src/device/permissions';
import { pageTurnListeners } from '../../src/device/window/openWindows';
import { phone } from '../support/native/phone';
import { webViewScripts } from '../support/native/WebView';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the camera reports the four kinds of code, and no others', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await requestCamera();
  const onCode = jest.fn();
  render(<BarcodeCamera onCode={onCode} torch />);
  ['code-128', 'code-39', 'qr', 'ean-13', 'ean-8', 'aztec'].forEach(format =>
    phone.scan(format, format),
  );
  phone.scan('036000291452', 'upc-a');
  expect(onCode.mock.calls.flat()).toEqual([
    'code-128',
    'code-39',
    'qr',
    'ean-13',
    'ean-8',
    '0036000291452',
  ]);
  expect(screen.getByTestId('camera').props.torchMode).toBe('on');
});

test('only the code in the drawn frame is read', async () => {
  await requestCamera();
  const onCode = jest.fn();
  render(<Viewfinder live caption="Point at a tag" onCode={onCode} />);
  fireEvent(screen.getByTestId('scan-frame'), 'layout', {
    nativeEvent: { layout: { width: 299.6, height: 120 } },
  });
  const nextDoor = { text: 'B8', y: 70 };
  phone.show([nextDoor]);
  phone.show([nextDoor, { text: 'B6', x: -140 }, { text: 'B7', x: 20, y: 30 }]);
  expect(onCode.mock.calls).toEqual([['B7']]);
  // Android takes the size as whole numbers.
  expect(screen.getByTestId('camera').props.barcodeFrameSize).toEqual({
    width: 300,
    height: 120,
  });
});

test('a window waits for its screen to slide in, and its field for the window', async () => {
  jest.useFakeTimers();
  pageTurnListeners.transitionStart();
  render(
    <AppWindow>
      <TextField autoFocus label="Name" />
    </AppWindow>,
  );
  expect(screen.queryByLabelText('Name')).toBeNull();
  act(() => pageTurnListeners.transitionEnd());
  expect(screen.getByLabelText('Name').props.autoFocus).toBe(false);

  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  focus.mockClear();
  act(() => screen.UNSAFE_getByType(Modal).props.onShow());
  act(() => jest.advanceTimersByTime(100));
  expect(focus).toHaveBeenCalledTimes(1);
});

test('the date picker keeps to the local day', () => {
  jest.useFakeTimers();
  // The modal picker still passes its inner picker a deprecated prop.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const onPick = jest.fn();
  render(
    <DatePicker
      visible
      value="2027-03-01"
      onPick={onPick}
      onCancel={() => {}}
    />,
  );
  const picker = screen.UNSAFE_getByType(DateTimePickerModal);
  expect(picker.props.date).toEqual(new Date(2027, 2, 1));
  fireEvent(picker, 'confirm', new Date(2027, 11, 31, 23, 30));
  expect(onPick).toHaveBeenCalledWith('2027-12-31');
});

describe('the PDF preview', () => {
  const sendFromPage = message =>
    act(async () => {
      const nativeEvent = { data: JSON.stringify(message) };
      await screen.getByTestId('webview').props.onMessage({ nativeEvent });
    });

  test('hands a long file to its page in parts', async () => {
    const folder = await openFolder('user');
    const file = randomBytes(2000000);
    await folder.writeBytes('a.pdf', file);
    render(<PdfView folder={folder} path="a.pdf" />);
    expect(screen.getByTestId('webview').props.source.html).toContain(
      'receivePdfPart',
    );

    const parts = [];
    const receivePdfPart = ({ base64 }) =>
      parts.push(Buffer.from(base64, 'base64'));
    while (Buffer.concat(parts).length < file.length) {
      await sendFromPage({ position: Buffer.concat(parts).length });
      runInNewContext(webViewScripts.pop(), { receivePdfPart });
    }
    expect(parts).toHaveLength(3);
    expect(Buffer.concat(parts).equals(file)).toBe(true);
  });

  test('reports a missing file and a broken one', async () => {
    const onError = jest.fn();
    const folder = await openFolder('user');
    render(<PdfView folder={folder} path="a.pdf" onError={onError} />);
    await sendFromPage({ position: 0 });
    await sendFromPage({ error: 'Invalid PDF structure.' });
    expect(onError.mock.calls.map(([error]) => error.message)).toEqual([
      expect.stringContaining('ENOENT'),
      'Invalid PDF structure.',
    ]);
  });
});
