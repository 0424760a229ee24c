import { attentionReasons } from '../../domain/office/attention';

const routesByCause = {
  findings: 'Findings',
  paperwork: 'ShipmentPaperwork',
  load: 'LinkLoad',
  shipment: 'Shipment',
};

// The `[route, params]` at which a row's cause can be seen.
export const findCause = ({ reason, shipment, twin }) => {
  const { cause } = attentionReasons[reason];
  return cause === 'pair'
    ? ['JoinOrders', { localId: shipment.id, officeId: twin.id }]
    : [routesByCause[cause], { shipmentId: shipment.id }];
};
