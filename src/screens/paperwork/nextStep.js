const NEXT_STEPS = {
  inventory: ['Review & sign', 'Signing', { purpose: 'inventory' }],
  changes: ['Sign changes', 'Signing', { purpose: 'exceptions' }],
  handOff: ['Go to check-off', 'CheckOff'],
};

// The button that takes a draft towards its signatures.
export const nextStepOf = (go, shipmentId, { purpose, handOffId }) => {
  const [label, screen, params = { handOffId }] = NEXT_STEPS[purpose];
  return { label, onPress: () => go(screen, { shipmentId, ...params }) };
};
