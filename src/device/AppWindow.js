import { useLayoutEffect, useState } from 'react';
import NativeWindow from './window/NativeWindow';
import WindowLayer from './window/WindowLayer';
import { joinOpenWindows } from './window/openWindows';

// iOS drops a modal presented beside another, and freezes when nested ones
// close together. So only the first is a modal, and the rest are its layers.
const AppWindow = props => {
  const [layers, setLayers] = useState(new Map());
  const [host, setHost] = useState(null);
  useLayoutEffect(() => joinOpenWindows({ setLayers, setHost }), []);

  if (!host) {
    return null;
  }
  return host.setLayers === setLayers ? (
    <NativeWindow layers={layers} {...props} />
  ) : (
    <WindowLayer setLayers={host.setLayers} {...props} />
  );
};

export default AppWindow;
