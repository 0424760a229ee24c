const NEXT_STEPS = {
  inventory: ['Review & sign', 'Signing', { purpose: 'inventory' }],
  changes: ['Sign the changes', 'Signing', { purpose: 'exceptions' }],
  handOff: ['Go to check-off', 'HandOff', {}],
};

// The button that takes a draft towards its signatures.
export const nextStepOf = (go, shipmentId, request) => {
  const [label, screen, params] = NEXT_STEPS[request.purpose];
  return { label, onPress: () => go(screen, { shipmentId, ...params }) };
};
