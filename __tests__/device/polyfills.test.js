import { TurboModuleRegistry } from 'react-native';

test('the polyfills supply what Hermes lacks', () => {
  delete globalThis.crypto;
  const builtIn = TextDecoder;
  globalThis.RN$Bridgeless = true;
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
    getRandomBase64: length => Buffer.alloc(length, 7).toString('base64'),
  });

  require('../../src/device/polyfills');

  const bytes = globalThis.crypto.getRandomValues(new Uint8Array(3));
  expect([...bytes]).toEqual([7, 7, 7]);
  expect(TextDecoder).not.toBe(builtIn);
  expect(new TextDecoder('ascii').decode(Uint8Array.of(72, 105))).toBe('Hi');
  expect(new TextDecoder('utf-16be').decode(Uint8Array.of(4, 47))).toBe('Я');
});
