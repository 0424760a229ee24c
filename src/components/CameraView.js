import { useEffect, useState } from 'react';
import { requestCamera } from '../device/permissions';
import CameraRefused from './CameraRefused';
import { showError } from './toasts';
import Viewfinder from './Viewfinder';

// Asks for the camera, then reports each code in each frame. `whenRefused` says
// what to do without one.
const CameraView = ({ active, whenRefused, ...viewfinder }) => {
  const [permission, setPermission] = useState('asking');
  const ask = () => requestCamera().then(setPermission, showError);

  useEffect(() => {
    if (active) {
      ask();
    }
  }, [active]);

  return permission === 'denied' || permission === 'unavailable' ? (
    <CameraRefused reason={permission} instead={whenRefused} onRetry={ask} />
  ) : (
    <Viewfinder live={active && permission === 'granted'} {...viewfinder} />
  );
};

export default CameraView;
