import { createMove } from '../../server/demo/sample/move.js';
import { createApi } from '../../src/api/index.js';
import { newId } from '../../src/domain/ids.js';
import { limits } from '../../src/domain/limits.js';

// An organisation with one member in each role, on the real or fake backend.
export const addCarrier = async (backend, name = 'Alder Van Lines') => {
  const organisation = await backend.addOrganisation({
    name,
    dotNumber: '0000000',
  });
  const member = (role, memberName) =>
    backend.addUser({ orgId: organisation.id, role, name: memberName });
  const packer = await member('packer', 'Ana Ruiz');
  const driver = await member('driver', 'Ben Okafor');
  const admin = await member('admin', 'Carla Weiss');

  const apiOf = user =>
    createApi({
      serverUrl: backend.serverUrl,
      adapter: backend.adapter,
      getToken: () => user.token,
    });

  // Sends, as another phone would, what the move has done since the last call.
  const send = async move => {
    while (move.changes.length > 0) {
      const changes = move.changes.splice(0, limits.changesPerPush);
      const { results } = await apiOf(move.user).push({ changes });
      const refused = results.find(result => result.status !== 200);
      if (refused) {
        throw new Error(`The server refused a change: ${refused.message}`);
      }
    }
  };

  // Puts a shipment made by `user` on the server. `build(move)` fills it;
  // without that it has nothing, not even a roll.
  const addShipment = async (user, { order, build, startsAt } = {}) => {
    const others = [packer, driver, admin].filter(other => other !== user);
    const move = createMove({
      shipmentId: newId(),
      order,
      crew: [user, ...others],
      startsAt,
      withRoll: Boolean(build),
    });
    await build?.(move);
    await send(move);
    return move;
  };

  return {
    backend,
    organisation,
    packer,
    driver,
    admin,
    apiOf,
    send,
    addShipment,
    // Every record of the organisation, by type.
    records: () => apiOf(admin).pull({ since: 0 }),
  };
};
