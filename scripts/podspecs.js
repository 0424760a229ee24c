import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { root } from './run.js';

// Declared only when React Native is built from source, which it no longer is.
const FROM_SOURCE_ONLY = [
  'DoubleConversion',
  'glog',
  'boost',
  'fast_float',
  'fmt',
  'RCT-Folly',
  'SocketRocket',
];
// Fetched from CocoaPods' own index.
const PUBLISHED = ['TSBackgroundFetch'];
const POD_SCRIPTS = [
  'react_native_pods.rb',
  'cocoapods/jsengine.rb',
  'cocoapods/fabric.rb',
];
// What a podspec does for a React Native that lacks the helper never runs here.
const OLD_VERSIONS_BRANCH =
  /^( *)if [^\n]*(?:defined|respond_to)\?[^\n]*install_modules_dependencies.*?^\1end$/gms;
const REMOVED_FRAMEWORKS = /\bAssetsLibrary\b/;

const listNames = (text, pattern) =>
  Array.from(text.matchAll(pattern), ([, name]) => name.split('/')[0]);

const listReactNativePods = () =>
  POD_SCRIPTS.flatMap(script =>
    listNames(
      readFileSync(
        join(root, 'node_modules/react-native/scripts', script),
        'utf8',
      ),
      /^ *pod ['"]([^'"]+)/gm,
    ),
  ).filter(name => !FROM_SOURCE_ONLY.includes(name));

// What in these podspecs would stop `pod install` or the link, as sentences.
export const listPodspecFaults = paths => {
  const specs = paths.map(path => ({
    name: basename(path, '.podspec'),
    text: readFileSync(path, 'utf8')
      .replace(OLD_VERSIONS_BRANCH, '')
      .replace(/^ *#.*/gm, ''),
  }));
  const declared = new Set([
    ...listReactNativePods(),
    ...PUBLISHED,
    ...specs.map(spec => spec.name),
  ]);
  return specs.flatMap(({ name, text }) => [
    ...listNames(
      text,
      /(?:\.dependency[ (]+|add_dependency\(\w+, *)['"]([^'"]+)/g,
    )
      .filter(pod => !declared.has(pod))
      .map(pod => `${name} needs ${pod}, which nothing declares.`),
    ...(REMOVED_FRAMEWORKS.test(text)
      ? [`${name} links AssetsLibrary, which iOS has dropped.`]
      : []),
  ]);
};
