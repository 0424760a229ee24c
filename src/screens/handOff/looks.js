import { colors, tones } from '../../theme';

// Each state has a sign of its own, so that colour never stands alone.
export const lineLooks = {
  unchecked: { fill: colors.card, ink: colors.text, edge: colors.inputBorder },
  present: { ...tones.success, icon: 'check' },
  found: { ...tones.success, icon: 'magnify' },
  missing: { ...tones.missing, icon: 'close' },
  damaged: { ...tones.damaged, icon: 'triangle' },
  short: { ...tones.error, icon: 'circle-half-full', edge: colors.danger },
  staying: { ...tones.info, icon: 'pause', edge: tones.info.ink },
  kept: { ...tones.info, icon: 'home-outline', edge: tones.info.ink },
  part: { ...tones.success, icon: 'call-split', edge: tones.info.ink },
  disputed: { ...tones.warning, icon: 'alert', edge: tones.warning.ink },
  lost: { ...tones.neutral, icon: 'help', edge: colors.inputBorder },
};

export const eventIcons = {
  pickup: 'truck-plus-outline',
  transfer: 'swap-horizontal',
  delivery: 'home-import-outline',
};
