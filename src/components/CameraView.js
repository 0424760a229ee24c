import { useEffect, useState } from 'react';
import { requestCamera } from '../device/permissions';
import CameraDenied from './CameraDenied';
import { showError } from './toasts';
import Viewfinder from './Viewfinder';

// Asks for the camera, then reports each code in each frame. `whenRefused` says
// what to do without one.
const CameraView = ({ active, whenDenied, ...viewfinder }) => {
  const [permission, setPermission] = useState('asking');
  const ask = () => requestCamera().then(setPermission, showError);

  useEffect(() => {
    if (active) {
      ask();
    }
  }, [active]);

  return permission === 'denied' || permission === 'unavailable' ? (
    <CameraDenied reason={permission} instead={whenDenied} onRetry={ask} />
  ) : (
    <Viewfinder live={active && permission === 'granted'} {...viewfinder} />
  );
};

export default CameraView;
