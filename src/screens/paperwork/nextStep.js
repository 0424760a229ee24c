const NEXT_STEPS = {
  inventory: ['Review & sign', 'Signing', { purpose: 'inventory' }],
  replacement: [
    'Sign a complete inventory',
    'Signing',
    { purpose: 'inventory', isReplacement: true },
  ],
  lateFindings: ['Review the findings', 'LateFindings'],
  changes: ['Sign changes', 'Signing', { purpose: 'exceptions' }],
  handOff: ['Go to check-off', 'CheckOff'],
};

// The button that takes a draft towards its signatures.
export const nextStepOf = (go, shipmentId, request) => {
  const { purpose, handOffId, isReplacement } = request;
  const [label, screen, params = { handOffId }] =
    NEXT_STEPS[isReplacement ? 'replacement' : purpose];
  return { label, onPress: () => go(screen, { shipmentId, ...params }) };
};
