import { Platform } from 'react-native';
import { device } from '../../src/device';
import { deviceContract } from '../support/deviceContract';
import { phone } from '../support/native/phone';
import { currentPhone } from '../support/native/state';
import { createNodeDevice } from '../support/nodeDevice';
import { contractPicks } from '../support/photoFiles';

const onPhone = system => () => {
  jest.replaceProperty(Platform, 'OS', system);
  return { ...device, nextPick: phone.nextPick };
};

describe.each([
  ['iOS', onPhone('ios')],
  ['Android', onPhone('android')],
  ['Node', () => createNodeDevice(currentPhone().directory)],
])('on %s', (_name, createDevice) => {
  test.each(Object.entries(deviceContract))(
    '%s',
    async (_title, { picks = [], run, expected }) => {
      const subject = createDevice();
      subject.nextPick(await contractPicks(picks));
      expect(await run(subject)).toEqual(expected);
    },
  );
});
