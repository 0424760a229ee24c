import { catalog } from '../../src/domain/catalog/index.js';
import { connect, newOrder } from '../support/backendFixtures.js';
import { sha256 } from '../support/sha256.js';
import { describeBothBackends } from './backends.js';

const codeVerifier = 'v'.repeat(43);

describeBothBackends(world => {
  test('the redirect’s token works once, for the phone that started', async () => {
    const { backend, packer, orgId } = world;
    const phone = connect(backend);
    const { url } = await phone.startSignIn({
      email: packer.user.email,
      redirectUri: 'movinginventory://signed-in',
      state: 'abc',
      codeChallenge: sha256(codeVerifier, 'base64url'),
    });
    const link = await backend.completeSignIn(url);
    expect(link).toMatch(/^movinginventory:\/\/signed-in\?token=.+&state=abc$/);
    const token = new URL(link).searchParams.get('token');
    const trade = verifier =>
      phone
        .finishSignIn({ token, codeVerifier: verifier })
        .catch(e => e.status);
    expect(await trade('x'.repeat(43))).toBe(401);
    const signedIn = connect(backend, await trade(codeVerifier));
    expect(await trade(codeVerifier)).toBe(401);
    expect(await signedIn.me()).toMatchObject({
      user: { id: packer.user.id, role: 'packer', orgId },
      organisation: { id: orgId, name: 'Alder Van Lines' },
    });
    await signedIn.signOut();
    await expect(signedIn.me()).rejects.toMatchObject({ status: 401 });
  });

  test('an account with no organisation gets no data', async () => {
    const { backend } = world;
    const phone = connect(backend, await backend.addUser({ orgId: null }));
    const { status, body } = await phone.pull().catch(error => error);
    expect([status, body.code, body.removed]).toEqual([
      403,
      'no_org',
      undefined,
    ]);
  });

  test('a removed user can only hand work in', async () => {
    const { backend, packer, admin } = world;
    await backend.removeUser(packer.user);
    await expect(packer.send(newOrder('job'))).rejects.toMatchObject({
      status: 403,
      body: { code: 'no_org', removed: true, userId: packer.user.id },
    });
    expect(await packer.handIn([newOrder('job')])).toEqual({ kept: 1 });
    expect(await admin.get('shipments', 'job')).toBeUndefined();
    expect((await admin.get('crew', packer.user.id)).removed).toBe(true);
  });

  test('the catalogue is sent only when it is newer', async () => {
    const { updatedAt, items } = await world.packer.catalog(0);
    expect(items).toHaveLength(catalog.length);
    expect((await world.packer.catalog(updatedAt)).items).toEqual([]);
  });
});
