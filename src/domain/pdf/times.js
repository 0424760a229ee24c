import { asTime } from '../documents/phrase.js';
import { sayInEnglish } from '../documents/speaker.js';

// "Jun 8, 2026, 8:14 AM UTC-06:00", whatever zone this program is in.
export const timeText = (instant, offset) =>
  sayInEnglish(asTime(instant, offset));
