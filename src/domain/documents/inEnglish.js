import { inLocale } from '../language/index.js';

// Whatever is signed or filed reads the same, whichever phone made it.
export const inEnglish = work => inLocale('en-US', work);
