import { sumBy } from '../collections.js';

// The member's and the spouse's professional gear are totaled apart, as
// `{ owner, count, pounds, unweighedCount }`. It takes items or frozen lines.
export const totalProGear = items =>
  ['member', 'spouse']
    .map(owner => {
      const gear = items.filter(item => item.proGear === owner);
      return {
        owner,
        count: gear.length,
        pounds: sumBy(gear, item => item.proGearPounds ?? 0),
        unweighedCount: gear.filter(item => !item.proGearPounds).length,
      };
    })
    .filter(({ count }) => count > 0);
