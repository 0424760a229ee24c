import { english } from '../domain/language/index.js';

export const colors = {
  navy: '#233E55',
  slate: '#5D768B',
  page: '#F6F8FA',
  card: '#FFFFFF',
  field: '#E9ECF0',
  hairline: '#E5E7EB',
  border: '#C3CDD6',
  inputBorder: '#7B8D9D',
  track: '#DDF1F1',
  text: '#111827',
  muted: '#545C69',
  onDark: '#FFFFFF',
  danger: '#B42318',
  warning: '#8A4B00',
  success: '#13693A',
  amber: '#F7B32B',
  camera: '#0B1620',
  scrim: 'rgba(11, 22, 32, 0.6)',
  clear: 'transparent',
};

// Each pair is a fill and the ink that is readable on it.
export const tones = {
  neutral: { fill: '#E5E7EB', ink: '#374151' },
  info: { fill: '#E0ECFD', ink: '#1A4B9C' },
  success: { fill: '#DCF3E4', ink: '#115C34' },
  warning: { fill: '#FFEFCF', ink: '#7A4100' },
  error: { fill: '#FDE7E5', ink: '#9F1D14' },
  brand: { fill: colors.navy, ink: colors.onDark },
  missing: { fill: colors.danger, ink: colors.onDark },
  damaged: { fill: colors.amber, ink: colors.text },
};

export const rollColors = {
  blue: { fill: '#1B5FC1', ink: colors.onDark, edge: '#1B5FC1' },
  red: { fill: '#C62828', ink: colors.onDark, edge: '#C62828' },
  green: { fill: '#1B7A3D', ink: colors.onDark, edge: '#1B7A3D' },
  yellow: { fill: '#FFD92E', ink: colors.text, edge: '#A88A00' },
  orange: { fill: '#FF8F1F', ink: colors.text, edge: '#C96500' },
  white: { fill: '#FFFFFF', ink: colors.text, edge: colors.muted },
};

export const statusLooks = {
  draft: { label: english('Draft'), tone: 'neutral' },
  inventorying: { label: english('Inventorying'), tone: 'warning' },
  inventoried: { label: english('Inventoried'), tone: 'info' },
  in_transit: { label: english('In transit'), tone: 'info' },
  delivered: { label: english('Delivered'), tone: 'success' },
  closed: { label: english('Closed'), tone: 'brand' },
  awaiting_signature: { label: english('Awaiting signature'), tone: 'warning' },
  signed: { label: english('Signed'), tone: 'success' },
  linked: { label: english('Linked'), tone: 'success' },
  stale: { label: english('Stale'), tone: 'warning' },
  error: { label: english('Error'), tone: 'error' },
};
