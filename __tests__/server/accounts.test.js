import { createMove } from '../../server/demo/sample/move.js';
import { DAY, MINUTE } from '../../src/domain/durations.js';
import { newId } from '../../src/domain/ids.js';
import {
  change,
  connect,
  jpeg,
  newCarrier,
  newOrder,
  pdf,
} from '../support/backendFixtures.js';
import { PASSWORD } from '../support/realBackend.js';
import { sha256 } from '../support/sha256.js';
import { call, everythingIn, serverWorld } from './http.js';

let skew = 0;
const world = serverWorld({ now: () => Date.now() + skew });

const codeVerifier = 'v'.repeat(43);
const request = fields => ({
  redirectUri: 'movinginventory://signed-in',
  state: 'abc',
  codeChallenge: sha256(codeVerifier, 'base64url'),
  ...fields,
});

const submit = (email, password, fields) =>
  call(world.server, 'POST /auth/sign-in', {
    form: request({ email, password, ...fields }),
  });

const trade = ({ headers }) =>
  connect(world.server).finishSignIn({
    token: new URL(headers.get('location')).searchParams.get('token'),
    codeVerifier,
  });

const setPassword = (inviteUrl, password) =>
  call(world.server, `POST ${inviteUrl}`, { form: { password } });

describe('signing in', () => {
  test('an invite sets a password once, and secrets are stored hashed', async () => {
    const { server, admin } = world;
    const email = `${newId()}@Example.com`;
    const { inviteUrl } = await admin.invite({
      name: '<b>Ana',
      email,
      role: 'driver',
    });
    expect((await call(server, `GET ${inviteUrl}`)).text).toContain(
      '&lt;b&gt;Ana',
    );
    expect((await submit(email, '')).status).toBe(401);
    expect(await setPassword(inviteUrl, 'short')).toMatchObject({
      status: 400,
      text: expect.stringContaining('Use at least 10 characters'),
    });
    expect((await setPassword(inviteUrl, PASSWORD)).status).toBe(200);
    expect((await setPassword(inviteUrl, 'another password')).status).toBe(404);
    const session = await trade(await submit(email.toUpperCase(), PASSWORD));
    expect((await connect(server, session).me()).user.role).toBe('driver');
    for (const secret of [session.token, PASSWORD]) {
      expect((await everythingIn(server)).join()).not.toContain(secret);
    }
  });

  test('a reset signs the account out everywhere once it is used', async () => {
    const { admin, packer } = world;
    const old = await admin.resetMember(packer.user.id);
    const { inviteUrl } = await admin.resetMember(packer.user.id);
    expect((await setPassword(old.inviteUrl, 'a new password')).status).toBe(
      404,
    );
    expect((await packer.me()).user.id).toBe(packer.user.id);
    await setPassword(inviteUrl, 'a new password');
    await expect(packer.me()).rejects.toMatchObject({ status: 401 });
    expect((await submit(packer.user.email, PASSWORD)).status).toBe(401);
  });

  test('an unknown address gets what a wrong password gets', async () => {
    const pageFor = async email => {
      const { status, text } = await submit(email, 'not the password');
      return [status, text.replace(email, '')];
    };
    expect(await pageFor('nobody@example.com')).toEqual(
      await pageFor(world.packer.user.email),
    );
  });

  test('guessing locks one account for a while, and no other', async () => {
    const { packer, driver } = world;
    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => submit(packer.user.email, 'guess')),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
    expect((await submit(packer.user.email, PASSWORD)).status).toBe(429);
    expect((await submit(driver.user.email, PASSWORD)).status).toBe(303);
    skew += 15 * MINUTE;
    expect((await submit(packer.user.email, PASSWORD)).status).toBe(303);
  });

  test('the redirect goes only to the app or to this server', async () => {
    const { server, packer } = world;
    const statusFor = async redirectUri =>
      (await submit(packer.user.email, PASSWORD, { redirectUri })).status;
    expect(await statusFor(`${server.serverUrl}/`)).toBe(303);
    for (const elsewhere of [
      'https://other.invalid/',
      `${server.serverUrl}@other.invalid/`,
      server.serverUrl.replace('http', 'other'),
      'movinginventory://signed-in.other',
      '//other.invalid',
    ]) {
      expect(await statusFor(elsewhere)).toBe(400);
    }
  });

  test('redirects, invites and sessions expire', async () => {
    const { server, admin, packer } = world;
    const redirect = await submit(packer.user.email, PASSWORD);
    const { inviteUrl } = await admin.resetMember(packer.user.id);
    skew += 5 * MINUTE;
    await expect(trade(redirect)).rejects.toMatchObject({ status: 401 });
    skew += 7 * DAY;
    expect((await call(server, `GET ${inviteUrl}`)).status).toBe(404);
    expect((await call(server, 'GET /me', packer.user)).status).toBe(200);
    skew += 83 * DAY;
    expect((await call(server, 'GET /me', packer.user)).status).toBe(401);
  });
});

describe('the crew', () => {
  test('a new role holds at once, and the last admin stays', async () => {
    const { admin, packer } = world;
    const conflict = { status: 409 };
    const { id } = admin.user;
    await expect(admin.removeMember(id)).rejects.toMatchObject(conflict);
    await expect(admin.changeRole(id, 'driver')).rejects.toMatchObject(
      conflict,
    );
    await admin.changeRole(packer.user.id, 'admin');
    await packer.removeMember(id);
    expect((await packer.get('crew', packer.user.id)).role).toBe('admin');
    await expect(admin.crew()).rejects.toMatchObject({ code: 'no_org' });
  });

  test('an e-mail has one account, which is free again after removal', async () => {
    const { server, admin, packer } = world;
    const { admin: other } = await newCarrier(server);
    await expect(other.invite(packer.user)).rejects.toMatchObject({
      status: 409,
    });
    await admin.removeMember(packer.user.id);
    const { user } = await admin.invite(packer.user);
    expect(user).toMatchObject({ id: packer.user.id, invited: true });
    await expect(packer.me()).rejects.toMatchObject({ status: 401 });
    await admin.removeMember(user.id);
    expect((await other.invite(packer.user)).user.id).not.toBe(user.id);
  });
});

describe('a removed user’s unsent work', () => {
  const handIn = async () => {
    const { admin, packer } = world;
    const photo = await jpeg();
    const move = createMove({ shipmentId: 'job', crew: [packer.user] });
    move.addItem('B1');
    move.addPhoto('B1', { id: 'photo', hash: photo.hash });
    const [inventory] = move.sign({ purpose: 'inventory' });
    const { document } = inventory;
    const signed = await pdf(inventory);
    const changes = [...move.changes, newOrder('x', { source: 'assigned' })];
    await admin.removeMember(packer.user.id);
    await packer.handIn(changes.slice(0, 3));
    await packer.handIn(changes);
    await packer.uploadPhoto('photo', photo.hash, photo.file);
    await packer.uploadPdf(document.id, signed.hash, signed.file);
    const { handIns } = await admin.handIns();
    expect(handIns).toMatchObject([
      { userName: 'Test packer', changeCount: 6 },
    ]);
    await expect(admin.downloadPhoto('photo')).rejects.toMatchObject({
      status: 404,
    });
    return { id: handIns[0].id, photo, signed };
  };

  test('is merged as theirs when an admin accepts it', async () => {
    const { admin, packer } = world;
    const { id, photo, signed } = await handIn();
    expect(await admin.acceptHandIn(id)).toMatchObject({
      accepted: 5,
      refused: [{ status: 403 }],
    });
    expect(await admin.pull()).toMatchObject({
      shipments: [{ status: 'inventoried', createdBy: packer.user.id }],
      documents: [{ pdfHash: signed.hash }],
    });
    expect(Buffer.from(await admin.downloadPhoto('photo'))).toEqual(
      photo.bytes,
    );
    expect((await admin.handIns()).handIns).toEqual([]);
  });

  test('changes nothing when an admin discards it', async () => {
    const { admin } = world;
    const { id } = await handIn();
    await admin.discardHandIn(id);
    await expect(admin.acceptHandIn(id)).rejects.toMatchObject({ status: 404 });
    expect(await admin.statuses(change('items', 'B1', {}))).toEqual([424]);
  });
});
