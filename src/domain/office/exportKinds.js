import { english } from '../language/index.js';

// What the office can download, by the name of its file.
export const exportKinds = {
  shipments: {
    label: english('Shipments'),
    summary: english(
      'One row for each shipment, with its counts, missing items, new damage and changes after signing.',
    ),
  },
  items: {
    label: english('Items'),
    summary: english(
      'One row for each tagged item, with its cubic feet, value, holder and condition.',
    ),
  },
  cartons: {
    label: english('Carton totals'),
    summary: english(
      'Each shipment’s cartons, counted by kind and by who packed them.',
    ),
  },
  custodians: {
    label: english('Damage and loss by custodian'),
    summary: english(
      'One row for each custodian: what they handed over, and how much of it was newly damaged or is still missing.',
    ),
    isByHandOff: true,
  },
  findings: {
    label: english('Each damage and loss'),
    summary: english(
      'One row for each new damage and each loss, under the custodian who had the item.',
    ),
    isByHandOff: true,
  },
};
