import { compareText } from '../strings.js';

const byTime = (a, b) =>
  Date.parse(a.completedAt) - Date.parse(b.completedAt) ||
  compareText(a.id, b.id);

// The signed hand-offs, first to last. Each names the one before it, so the
// order holds even when the phones' clocks disagree.
export const signedHandOffs = handOffs => {
  const signed = handOffs.filter(handOff => handOff.state === 'signed');
  const byId = new Map(signed.map(handOff => [handOff.id, handOff]));
  const depths = new Map();
  for (const handOff of signed) {
    const unmeasured = new Set();
    let at = handOff;
    while (at && !depths.has(at) && !unmeasured.has(at)) {
      unmeasured.add(at);
      at = byId.get(at.previousId);
    }
    let depth = (depths.get(at) ?? 0) + unmeasured.size;
    unmeasured.forEach(later => depths.set(later, depth--));
  }
  // A found-later receipt belongs before the next change of custody.
  return signed.sort(
    (a, b) =>
      depths.get(a) - depths.get(b) ||
      Number(!a.followUp) - Number(!b.followUp) ||
      byTime(a, b),
  );
};

// The signed hand-offs that come before this one.
export const signedBefore = ({ contents }, handOff) => {
  const history = signedHandOffs(contents.all('handOffs'));
  const position = history.findIndex(({ id }) => id === handOff.id);
  return position < 0 ? history : history.slice(0, position);
};

export const custodyChain = handOffs =>
  signedHandOffs(handOffs).filter(handOff => !handOff.followUp);

// Each item's latest signed check, as `{ check, handOff }` by item id.
export const latestChecks = orderedHandOffs => {
  const latest = new Map();
  for (const handOff of orderedHandOffs) {
    for (const check of handOff.checks) {
      latest.set(check.itemId, { check, handOff });
    }
  }
  return latest;
};

const statusOf = ({ check, handOff }) => {
  if (check.result === 'missing') {
    return 'missing';
  }
  return handOff.event === 'delivery' ? 'delivered' : 'present';
};

// An item that no signed hand-off names is left out: it is present.
export const itemStatuses = handOffs =>
  new Map(
    Array.from(latestChecks(signedHandOffs(handOffs)), ([itemId, latest]) => [
      itemId,
      statusOf(latest),
    ]),
  );
