// Development-only notices that libraries raise about their own code.
const KNOWN = [
  // The bottom sheet passes Reanimated an argument that only the web uses.
  'Dependencies should only be used on the web',
  // The dropdown builds a modal mode that the app never shows.
  'SafeAreaView has been deprecated',
  // The modal date picker uses its inner picker's older prop.
  'DateTimePicker: `onChange` is deprecated',
];

// Recoil times its cache keys, and reports any pause of a busy machine.
const isRecoilTiming = () => new Error().stack.includes('stableStringify');

for (const method of ['warn', 'groupCollapsed']) {
  const print = console[method];
  console[method] = (...parts) => {
    const isKnown = KNOWN.some(text => String(parts[0]).includes(text));
    if (!isKnown && !isRecoilTiming()) {
      print(...parts);
    }
  };
}
