const patternsMs = { scan: [30], saved: [15, 60, 15], error: [70, 50, 70] };

export function buzz(occasion) {
  // Safari has no vibration.
  navigator.vibrate?.(patternsMs[occasion]);
}
