import { MINUTE } from '../domain/durations';

const WAIT_MS = 5000;
const FRESH_MS = 5 * MINUTE;

/** Asks a W3C-style geolocation object once; null when it has no answer. */
export const askPosition = (geolocation, { precise }) =>
  new Promise(resolve => {
    // Its own timeout does not run while a permission prompt is unanswered.
    const timer = setTimeout(() => resolve(null), WAIT_MS);
    const finish = position => {
      clearTimeout(timer);
      resolve(position);
    };
    geolocation.getCurrentPosition(
      ({ coords }) => finish({ lat: coords.latitude, lng: coords.longitude }),
      () => finish(null),
      { enableHighAccuracy: precise, timeout: WAIT_MS, maximumAge: FRESH_MS },
    );
  });
