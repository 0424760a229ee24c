import { english, t } from '../../domain/language';

const NEXT_STEPS = {
  inventory: [english('Review & sign'), 'Signing', { purpose: 'inventory' }],
  replacement: [
    english('Sign a complete inventory'),
    'Signing',
    { purpose: 'inventory', isReplacement: true },
  ],
  lateFindings: [english('Review the findings'), 'LateFindings'],
  changes: [english('Sign changes'), 'Signing', { purpose: 'exceptions' }],
  handOff: [english('Go to check-off'), 'CheckOff'],
};

// The button that takes a draft towards its signatures.
export const describeNextStep = (go, shipmentId, request) => {
  const { purpose, handOffId, isReplacement } = request;
  const [label, screen, params = { handOffId }] =
    NEXT_STEPS[isReplacement ? 'replacement' : purpose];
  return {
    label: t(label),
    onPress: () => go(screen, { shipmentId, ...params }),
  };
};
