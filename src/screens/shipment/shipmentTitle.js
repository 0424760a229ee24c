import { lastName } from '../../domain/orders/names';

export const shipmentTitle = ({ customerName, number }) =>
  `${lastName(customerName)} · ${number}`;
