import lock from '../../package-lock.json';

test('installing the server brings none of the app’s libraries', () => {
  const installed = Object.keys(lock.packages).filter(
    folder => !lock.packages[folder].dev,
  );
  expect(installed).toContain('node_modules/fastify');
  expect(installed.filter(folder => /react|recoil|metro/.test(folder))).toEqual(
    [],
  );
});
