import { timeouts } from '../config/index.js';
import { getLocale } from '../domain/language/index.js';
import { createClient } from './client.js';
import { postLarge, whileMoving } from './patience.js';

export { ApiError } from './client.js';

export const createApi = options => {
  const client = createClient(options);

  const upload = (path, fields, file, params) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', file);
    return whileMoving(timeouts.upload, patience =>
      client.post(path, form, {
        ...patience,
        params,
        headers: { 'Content-Type': 'multipart/form-data' },
      }),
    );
  };

  const getLarge = (path, settings) =>
    whileMoving(timeouts.request, patience =>
      client.get(path, { ...patience, ...settings }),
    );

  const download = async (path, params) =>
    new Uint8Array(
      await getLarge(path, { params, responseType: 'arraybuffer' }),
    );

  return {
    health: () => client.get('/health', { timeout: timeouts.probe }),

    startSignIn: request => client.post('/auth/start', request),
    finishSignIn: request => client.post('/auth/token', request),
    signOut: () =>
      client.post('/auth/signout', {}, { timeout: timeouts.probe }),
    me: () => client.get('/me'),

    pull: params => getLarge('/sync', { params }),
    pullCurrent: () => getLarge('/sync/current'),
    pullOrder: id => client.get(`/sync/shipments/${id}`),
    push: body => postLarge(client, '/sync', body),
    handIn: (changes, proofs) =>
      postLarge(client, '/sync/hand-in', { changes, proofs }),
    certifyPhone: phoneKey => client.post('/phones', { phoneKey }),
    lastSyncs: () =>
      client.get('/phones/last-syncs', { timeout: timeouts.probe }),
    copy: (id, params) => getLarge(`/shipments/${id}/copy`, { params }),
    returnCopy: body => postLarge(client, '/sync/copies', body),
    findItems: query =>
      client.get('/items', { params: { q: query }, timeout: timeouts.probe }),
    catalog: since => client.get('/catalog', { params: { since } }),

    uploadPhoto: (id, hash, file) => upload('/photos', { id, hash }, file),
    downloadPhoto: (id, size) => download(`/photos/${id}`, { size }),
    uploadPdf: (id, hash, file, proof) =>
      upload(`/documents/${id}/pdf`, { hash }, file, proof),
    downloadPdf: id => download(`/documents/${id}/pdf`),
    downloadSnapshot: id =>
      getLarge(`/documents/${id}/snapshot`, { responseType: 'text' }),

    loads: () => client.get('/loads'),
    linkLoad: (shipmentId, loadId, version) =>
      client.post(`/shipments/${shipmentId}/link`, { loadId, version }),
    joinOrders: (id, into) => client.post(`/shipments/${id}/join`, { into }),
    closeShipment: id => client.post(`/shipments/${id}/close`, {}),

    saveOrganisation: details => client.put('/organisation', details),
    crew: () => client.get('/crew'),
    invite: member => client.post('/crew', member),
    resetMember: id => client.post(`/crew/${id}/reset`, {}),
    changeRole: (id, role) => client.patch(`/crew/${id}`, { role }),
    correctMember: (id, details) => client.patch(`/crew/${id}`, details),
    removeMember: id => client.delete(`/crew/${id}`),
    handIns: () => client.get('/hand-ins', { params: { locale: getLocale() } }),
    acceptHandIn: id => client.post(`/hand-ins/${id}/accept`, {}),
    discardHandIn: id => client.post(`/hand-ins/${id}/discard`, {}),
    keys: () => client.get('/keys'),
    createKey: name => client.post('/keys', { name }),
    revokeKey: id => client.delete(`/keys/${id}`),
    importFile: (
      kind,
      file,
      dateOrder,
      { columns, restore, ...choices } = {},
    ) =>
      upload(`/import/${kind}`, {}, file, {
        ...choices,
        dateOrder,
        locale: getLocale(),
        columns: JSON.stringify(columns),
        restore: JSON.stringify(restore),
      }),
    attention: () => client.get('/attention'),
    documents: shipmentId => client.get(`/shipments/${shipmentId}/documents`),
    shipmentReport: (from, to) =>
      download('/reports/shipments.csv', { from, to }),
    exportTable: (kind, period) => download(`/reports/${kind}.csv`, period),
  };
};
