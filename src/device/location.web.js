import { askPosition } from './position';

export const readPosition = () =>
  askPosition(navigator.geolocation, { precise: true });
