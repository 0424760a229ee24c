import moment from 'moment';
import * as v from 'valibot';
import { assignmentEdits } from '../../domain/accounts/crew.js';
import { ruleError } from '../../domain/errors/index.js';
import { checked, listIn } from './replies.js';

const REPORT_PATH = 'reports/export.csv';

// The server makes these changes, and the phone learns of them by syncing.
const thenSync = async ({ sync }, entries, request) => {
  const reply = checked(entries, await request);
  sync.soon();
  return reply;
};

const withUser = { user: v.object({}) };
const withInvite = { inviteUrl: v.string() };

export const saveCarrier = (workspace, details) =>
  thenSync(
    workspace,
    { organisation: v.object({}) },
    workspace.api.saveOrganisation(details),
  );

export const fetchCrew = async ({ api }) =>
  listIn('crew', await api.crew()).sort((a, b) => a.removed - b.removed);

const linkFrom = async (workspace, request) => {
  const { inviteUrl } = await thenSync(workspace, withInvite, request);
  return `${workspace.serverUrl}${inviteUrl}`;
};

const blameEmail = error => {
  throw error.code === 'conflict'
    ? ruleError('email_taken', { field: 'email' })
    : error;
};

// Gives the link with which they choose a password, as `resetMember` does.
export const inviteMember = (workspace, member) =>
  linkFrom(workspace, workspace.api.invite(member)).catch(blameEmail);

export const correctMember = (workspace, id, details) =>
  thenSync(workspace, withUser, workspace.api.correctMember(id, details)).catch(
    blameEmail,
  );

export const resetMember = (workspace, id) =>
  linkFrom(workspace, workspace.api.resetMember(id));

export const changeRole = (workspace, id, role) =>
  thenSync(workspace, withUser, workspace.api.changeRole(id, role));

export const removeMember = (workspace, id) =>
  thenSync(workspace, withUser, workspace.api.removeMember(id));

export const assignCrew = (workspace, shipmentId, before, after) =>
  workspace.save(shipmentId, job =>
    assignmentEdits(job, workspace.user, before, after),
  );

export const fetchHandIns = async ({ api }) =>
  listIn('handIns', await api.handIns());

// Gives `{ accepted, refused }`: a count, and the results of the refused.
export const acceptHandIn = (workspace, id) =>
  thenSync(
    workspace,
    { accepted: v.number(), refused: v.array(v.object({})) },
    workspace.api.acceptHandIn(id),
  );

export const discardHandIn = ({ api }, id) => api.discardHandIn(id);

export const revokeKey = ({ api }, id) => api.revokeKey(id);

export const fetchKeys = async ({ api }) => listIn('keys', await api.keys());

export const createKey = async ({ api }, name) =>
  checked({ key: v.string() }, await api.createKey(name)).key;

// Syncs first, so that the report counts this phone's work. Gives its path.
export const downloadReport = async (
  { api, folder, sync },
  kind,
  { from, to },
) => {
  await sync.syncRecords();
  await folder.writeBytes(
    REPORT_PATH,
    await api.exportTable(kind, {
      from,
      to,
      utcOffset: moment(to).utcOffset(),
    }),
  );
  return REPORT_PATH;
};
