import { isId } from '../domain/records/fields';

// In a browser, the screens that have an address. All but the first sit under
// /app, as the API has the same names. `under` is the screen that Back shows.
const tabPaths = {
  Shipments: '/',
  Scan: '/app/scan',
  Paperwork: '/app/paperwork',
  Profile: '/app/profile',
};

const SHIPMENT = '/app/shipments/:shipmentId';

const pages = {
  Shipment: { path: SHIPMENT },
  ShipmentPaperwork: { path: `${SHIPMENT}/paperwork`, under: 'Shipment' },
  Document: {
    path: `${SHIPMENT}/documents/:documentId`,
    under: 'ShipmentPaperwork',
  },
  CustomerReports: { path: `${SHIPMENT}/reports`, under: 'ShipmentPaperwork' },
  Findings: { path: `${SHIPMENT}/findings` },
  LinkLoad: { path: `${SHIPMENT}/load`, under: 'Shipment' },
  Attention: { path: '/app/attention' },
  Crew: { path: '/app/crew' },
  HandIns: { path: '/app/handed-in-work' },
  Import: { path: '/app/import' },
  Report: { path: '/app/exports' },
};

const PARAMETER = /:(\w+)/g;

const listParameters = path =>
  Array.from(path.matchAll(PARAMETER), ([, name]) => name);

const hasAddress = ({ name, params }) =>
  name in pages && listParameters(pages[name].path).every(one => params?.[one]);

export const findTabName = ({ routes: [tabs] }) =>
  tabs.state?.routes[tabs.state.index ?? 0].name ?? 'Shipments';

// A form or a draft has no address, so the one of the screen beneath it stays.
export const getPathFromState = state => {
  const route = state.routes.filter(hasAddress).pop();
  return route
    ? pages[route.name].path.replace(PARAMETER, (_, name) => route.params[name])
    : tabPaths[findTabName(state)];
};

const readParams = (pattern, path) => {
  const [, ...values] = new RegExp(
    `^${pattern.replace(PARAMETER, '([^/]+)')}$`,
  ).exec(path) ?? [null, ''];
  return values.every(isId)
    ? Object.fromEntries(
        listParameters(pattern).map((name, at) => [name, values[at]]),
      )
    : null;
};

const listRoutes = (name, params) => {
  const { under } = pages[name];
  const beneath = under
    ? listRoutes(under, { shipmentId: params.shipmentId })
    : [];
  return [...beneath, { name, params }];
};

// An address that names nothing shows Shipments.
export const getStateFromPath = address => {
  const path = address.split(/[?#]/)[0].replace(/(.)\/$/, '$1');
  const tab =
    Object.keys(tabPaths).find(name => tabPaths[name] === path) ?? 'Shipments';
  const routes = Object.keys(pages).flatMap(name => {
    const params = readParams(pages[name].path, path);
    return params ? listRoutes(name, params) : [];
  });
  return {
    index: routes.length,
    routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, ...routes],
  };
};
