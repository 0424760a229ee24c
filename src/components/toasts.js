import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { t } from '../domain/language';

const SHOWN_MS = 3000;
const ERROR_SHOWN_MS = 7000;

let latest = null;

// A toast raised over a sheet or dialog would vanish with it, so the host below takes it over.
export const resumeToast = () => {
  const visibilityTime = latest ? latest.until - Date.now() : 0;
  if (visibilityTime > 0) {
    Toast.show({ type: 'message', props: latest, visibilityTime });
  }
};

export const hideToast = () => {
  latest = null;
  Toast.hide();
};

// An error has been read by the time the user types or moves on.
export const hideError = () => {
  if (latest?.tone === 'error') {
    hideToast();
  }
};

export const showToast = (message, { tone = 'success', action } = {}) => {
  const duration = tone === 'error' || action ? ERROR_SHOWN_MS : SHOWN_MS;
  latest = { message, tone, action, until: Date.now() + duration };
  resumeToast();
  AccessibilityInfo.announceForAccessibility(message);
};

export const errorMessage = error =>
  (typeof error === 'string' ? error : error?.message) ||
  t('That did not work. Try again.');

export const showError = error =>
  showToast(errorMessage(error), { tone: 'error' });
