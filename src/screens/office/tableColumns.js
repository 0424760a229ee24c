// The table's columns, each with its share of the width.
export const tableColumns = {
  number: { label: 'Number', style: { width: 124 } },
  customer: { label: 'Customer', style: { flex: 3 } },
  route: { label: 'Route', style: { flex: 3 } },
  moveDate: { label: 'Move date', style: { width: 104 } },
  itemCount: { label: 'Items', style: { width: 70 } },
  status: { label: 'Status', style: { width: 196 } },
};
