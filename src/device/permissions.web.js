export async function requestCamera() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach(track => track.stop());
    return 'granted';
  } catch (error) {
    return error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

export const openSettings = null;
