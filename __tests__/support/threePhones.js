import { addCarrier } from './carrier.js';
import { newOrder, tagItem } from './fieldWork.js';
import { passByCode } from './passing.js';
import { startRestorableBackend } from './restorableBackend.js';
import { openTestPhone } from './testPhone.js';

// Gives each test a real server and three phones that have synced once: Ana's
// (packer), Ben's (driver) and Dee's (packer). Ana then made an order with no
// signal. Nothing syncs unless the test says so.
export const withThreePhones = () => {
  const crew = {};
  let phones;

  crew.addPhone = async (user, options) => {
    const phone = await openTestPhone(crew.server, user, options);
    phones.push(phone);
    await phone.workspace.sync.run();
    return phone.workspace;
  };

  crew.restart = async name => {
    const phone = phones.find(({ workspace }) => workspace === crew[name]);
    await phone.restart();
    crew[name] = phone.workspace;
  };

  beforeEach(async () => {
    phones = [];
    crew.server = await startRestorableBackend();
    crew.carrier = await addCarrier(crew.server);
    const { organisation, packer, driver, admin, apiOf } = crew.carrier;
    const dee = await crew.server.addUser({
      orgId: organisation.id,
      name: 'Dee Park',
    });
    crew.office = apiOf(admin);
    crew.ana = await crew.addPhone(packer);
    crew.ben = await crew.addPhone(driver);
    crew.dee = await crew.addPhone(dee);
    crew.shipmentId = await newOrder(crew.ana);
  });

  afterEach(async () => {
    await Promise.all(phones.map(phone => phone.discard()));
    await crew.server.stop();
  });

  crew.pass = (giver, receiver) => passByCode(giver, receiver, crew.shipmentId);
  crew.tag = (workspace, name, form) =>
    tagItem(workspace, crew.shipmentId, {
      prefix: workspace.user.name[0],
      name,
      ...form,
    });
  crew.jobOn = workspace => workspace.loadJob(crew.shipmentId);
  crew.sync = async (...workspaces) => {
    for (const { sync } of workspaces) {
      await sync.now();
    }
  };

  // Each item as "name by author", on a phone or else on the server.
  crew.listItems = async workspace => {
    const records = await crew.carrier.records();
    const items = workspace
      ? (await crew.jobOn(workspace)).contents.all('items')
      : records.items;
    const findName = id =>
      records.crew.find(one => one.id === id).name.split(' ')[0];
    return items
      .map(item => `${item.name} by ${findName(item.createdBy)}`)
      .sort();
  };

  return crew;
};
