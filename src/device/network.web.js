export function watchNetwork(listener) {
  const report = () => listener(navigator.onLine);
  const firstReport = setTimeout(report);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  return () => {
    clearTimeout(firstReport);
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}

export { watchForeground } from './foreground';
