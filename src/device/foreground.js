import { AppState } from 'react-native';

export function watchForeground(listener) {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}
