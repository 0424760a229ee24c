import { DAY } from '../../src/domain/durations.js';

// A phone that has been silent for longer is no longer on today's job.
const FORGOTTEN_AFTER = DAY / 2;

// When each crew member's phones last synced, so that a phone about to sign
// need not ask after colleagues who are online. It is kept in memory: without
// it, that phone only asks more often.
export const createLastSyncs = now => {
  const byOrganisation = new Map();

  const listSessions = orgId => {
    if (!byOrganisation.has(orgId)) {
      byOrganisation.set(orgId, new Map());
    }
    const sessions = byOrganisation.get(orgId);
    for (const [session, { at }] of sessions) {
      if (now() - at < FORGOTTEN_AFTER) {
        break;
      }
      sessions.delete(session);
    }
    return sessions;
  };

  return {
    note: (user, session) => {
      const sessions = listSessions(user.orgId);
      sessions.delete(session);
      sessions.set(session, { userId: user.id, at: now() });
    },

    // Of a member's several phones, the one silent for longest counts.
    list: orgId => {
      const oldest = {};
      for (const { userId, at } of listSessions(orgId).values()) {
        oldest[userId] ??= new Date(at).toISOString();
      }
      return oldest;
    },
  };
};
