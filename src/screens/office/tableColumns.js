import { english } from '../../domain/language';

// The table's columns, each with its share of the width.
export const tableColumns = {
  number: { label: english('Number'), style: { width: 124 } },
  customer: { label: english('Customer'), style: { flex: 3 } },
  route: { label: english('Route'), style: { flex: 3 } },
  moveDate: { label: english('Move date'), style: { width: 104 } },
  itemCount: { label: english('Items'), style: { width: 92 } },
  status: { label: english('Status'), style: { width: 190 } },
};
