const byTime = (a, b) =>
  Date.parse(a.completedAt) - Date.parse(b.completedAt) ||
  (a.id < b.id ? -1 : 1);

// The signed hand-offs, first to last. Each names the one before it, so the
// order holds even when the phones' clocks disagree.
export const signedHandOffs = handOffs => {
  const signed = handOffs.filter(handOff => handOff.state === 'signed');
  const byId = new Map(signed.map(handOff => [handOff.id, handOff]));
  const depthOf = handOff => {
    let depth = 0;
    for (let at = handOff; at && depth <= byId.size; depth += 1) {
      at = byId.get(at.previousId);
    }
    return depth;
  };
  return signed.sort((a, b) => depthOf(a) - depthOf(b) || byTime(a, b));
};

export const custodyChain = handOffs =>
  signedHandOffs(handOffs).filter(handOff => !handOff.followUp);
