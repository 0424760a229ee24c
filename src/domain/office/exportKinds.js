// What the office can download, by the name of its file.
export const exportKinds = {
  shipments: {
    label: 'Shipments',
    summary:
      'One row for each shipment, with its counts, missing items, new damage and changes after signing.',
  },
  items: {
    label: 'Items',
    summary:
      'One row for each tagged item, with its cubic feet, value, holder and condition.',
  },
  cartons: {
    label: 'Carton totals',
    summary: 'Each shipment’s cartons, counted by kind and by who packed them.',
  },
  custodians: {
    label: 'Damage and loss by custodian',
    summary:
      'One row for each custodian: what they handed over, and how much of it was newly damaged or is still missing.',
    isByHandOff: true,
  },
  findings: {
    label: 'Each damage and loss',
    summary:
      'One row for each new damage and each loss, under the custodian who had the item.',
    isByHandOff: true,
  },
};
