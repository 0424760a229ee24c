const code = 'not_found';

export default {
  address_not_found: { code, message: 'No such address exists' },
  crew_member_not_found: { code, message: 'No such crew member exists' },
  document_not_found: { code, message: 'No such document exists' },
  hand_in_not_found: { code, message: 'No such hand-in exists' },
  key_not_found: { code, message: 'No such key exists' },
  linked_shipment_not_found: {
    code,
    message: 'No such linked shipment exists',
  },
  load_not_found: { code, message: 'No such load exists' },
  organization_not_found: { code, message: 'No such organization exists' },
  photo_not_found: { code, message: 'No such photo exists' },
  shipment_not_found: { code, message: 'No such shipment exists' },
};
