import { SECOND } from '../domain/durations.js';

const SLOW = 10 * SECOND;
const QUICK = 2 * SECOND;
const LEAST_SHARE = 1 / 256;

// Sizes pages and batches to the link. A weak one often drops, and what was on
// its way is lost, so each request should be over within seconds.
export const createLinkGauge = (now = Date.now) => {
  let share = 1;

  return {
    scale: most => Math.ceil(most * share),

    // A quick failure is no signal at all, which says nothing about its speed.
    measure: async request => {
      const start = now();
      let isAnswered = false;
      try {
        const reply = await request();
        isAnswered = true;
        return reply;
      } finally {
        const took = now() - start;
        if (took > SLOW) {
          const fitting = (share * SLOW) / took;
          share = Math.max(isAnswered ? fitting : fitting / 4, LEAST_SHARE);
        } else if (isAnswered && took < QUICK) {
          share = Math.min(share * 2, 1);
        }
      }
    },
  };
};
