import {
  change,
  jpeg,
  newDamage,
  newItem,
  newOrder,
  newPhoto,
} from '../support/backendFixtures.js';
import { describeBothBackends } from './backends.js';

describeBothBackends(world => {
  beforeEach(() =>
    world.packer.send(newOrder('job'), newItem('item'), newDamage('damage')),
  );

  test.each(['before', 'after'])(
    'bytes may come %s their record',
    async when => {
      const { packer, driver } = world;
      const { bytes, hash, file } = await jpeg();
      const record = newPhoto('photo', { hash });
      if (when === 'after') {
        await packer.send(record);
      }
      await expect(driver.downloadPhoto('photo')).rejects.toMatchObject({
        status: 404,
      });
      const reply = await packer.uploadPhoto('photo', hash, file);
      await packer.send(record);
      expect(await driver.get('photos', 'photo')).toMatchObject(reply);
      expect(await packer.uploadPhoto('photo', hash, file)).toEqual(reply);
      expect(Buffer.from(await driver.downloadPhoto('photo'))).toEqual(bytes);
    },
  );

  test('the wrong bytes never stand in for a photo', async () => {
    const { packer } = world;
    const [right, wrong] = [await jpeg(), await jpeg()];
    const upload = (hash, file) =>
      packer.uploadPhoto('photo', hash, file).catch(error => error.code);
    expect(await upload(right.hash, wrong.file)).toBe('hash_mismatch');
    await upload(wrong.hash, wrong.file);
    const { photos } = await packer.send(
      newPhoto('photo', { hash: right.hash }),
    );
    expect(photos[0].remoteKey).toBeNull();
    expect(await upload(wrong.hash, wrong.file)).toBe('hash_mismatch');
    await upload(right.hash, right.file);
    expect(Buffer.from(await packer.downloadPhoto('photo'))).toEqual(
      right.bytes,
    );
  });

  test('a damage lists its live photos, however many phones add them', async () => {
    const ids = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
    await Promise.all(ids.map(id => world.packer.send(newPhoto(id))));
    const { damages } = await world.driver.send(
      change('photos', 'a', { deleted: true }, 1),
    );
    expect(damages[0].photoIds).toEqual(ids.slice(1));
  });
});
