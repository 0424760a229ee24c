// No compiler checks these files here, so this keeps them in step with the app.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { name } from '../../app.json';
import { version } from '../../package.json';
import { readFont } from '../../src/device/fonts';
import { redirectUri } from '../../src/device/signInLink';
import { PARCEL_FILE_ENDING } from '../../src/domain/passing/parcelFiles';
import { scriptFonts } from '../../src/domain/pdf/scriptFonts';

const inProject = path => join(__dirname, '../..', path);
const read = path => readFileSync(inProject(path), 'utf8');

const manifest = read('android/app/src/main/AndroidManifest.xml');
const infoPlist = read('ios/MovingInventory/Info.plist');
const xcodeProject = read('ios/MovingInventory.xcodeproj/project.pbxproj');

test('both systems open the sign-in link', () => {
  const [scheme, host] = redirectUri.split('://');
  expect(manifest).toContain(`scheme="${scheme}" android:host="${host}"`);
  expect(infoPlist).toContain(`<string>${scheme}</string>`);
});

test('both systems open a colleague’s work file', () => {
  expect(manifest).toContain('mimeType="application/octet-stream"');
  expect(infoPlist).toContain(`<string>${PARCEL_FILE_ENDING}</string>`);
});

test('both systems start the registered component', () => {
  const activity =
    'android/app/src/main/java/com/movinginventory/app/MainActivity.kt';
  expect(read(activity)).toContain(`String = "${name}"`);
  expect(read('ios/MovingInventory/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
});

test('iOS bundles and declares every font', () => {
  const fonts = readdirSync(inProject('src/assets/fonts')).filter(file =>
    file.endsWith('.ttf'),
  );
  expect(fonts).not.toEqual([]);
  for (const font of fonts) {
    expect(infoPlist).toContain(`<string>${font}</string>`);
    expect(xcodeProject).toContain(`/* ${font} in Resources */,`);
  }
});

test('both systems ship the fonts that PDFs need for other scripts', () => {
  for (const { fileName, modulePath } of Object.values(scriptFonts)) {
    expect(xcodeProject).toContain(`path = "../node_modules/${modulePath}"`);
    expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    expect(modulePath).toMatch(/^@expo-google-fonts.[^/]+.400Regular.[^/]+$/);
  }
  expect(read('android/app/build.gradle')).toMatch(
    /node_modules\/@expo-google-fonts".*"\*\/400Regular\/\*\.ttf"/,
  );
});

test.each(['ios', 'android'])('%s reads a font from its assets', async os => {
  jest.replaceProperty(Platform, 'OS', os);
  const { emoji } = scriptFonts;
  const shipped = readFileSync(require.resolve(emoji.modulePath));
  expect(Buffer.compare(await readFont(emoji), shipped)).toBe(0);
});

test("iOS has the package's version", () => {
  expect(new Set(xcodeProject.match(/MARKETING_VERSION = .*/g))).toEqual(
    new Set([`MARKETING_VERSION = ${version};`]),
  );
});

test('an Android release is never signed with the debug key', () => {
  const [, release] = /buildTypes \{.*release \{(.*?)\}/s.exec(
    read('android/app/build.gradle'),
  );
  expect(release).toContain('signingConfigs.findByName("release")');
  expect(release).not.toContain('debug');
});

test('both systems allow a sync in the background', () => {
  expect(manifest).toMatch(
    /RNBackgroundActionsTask"\s+android:foregroundServiceType="dataSync"/,
  );
  for (const permission of ['FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK']) {
    expect(manifest).toContain(`android.permission.${permission}`);
  }
  expect(infoPlist).toMatch(
    /UIBackgroundModes<.key>\s*<array>\s*<string>fetch/,
  );
  expect(infoPlist).toContain('<string>com.transistorsoft.fetch</string>');
});

test('an Android release trusts Let’s Encrypt, and refuses plain HTTP', () => {
  expect(manifest).toContain('@xml/network_security_config');
  const config = read(
    'android/app/src/main/res/xml/network_security_config.xml',
  );
  expect(config).toContain('cleartextTrafficPermitted="false"');
  const [, roots] = /src="@raw\/(\w+)"/.exec(config);
  expect(read('scripts/writeTrustedRoots.js')).toContain(`${roots}.pem`);
});
