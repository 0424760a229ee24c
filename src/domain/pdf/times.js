import { asTime } from '../documents/phrase.js';
import { sayInEnglish } from '../documents/speaker.js';

// "8 Jun 2026, 08:14 UTC-06:00", whatever zone this program is in.
export const timeText = (instant, offset) =>
  sayInEnglish(asTime(instant, offset));
