import { useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

// Its children arrive one render late, so a text field among them must keep
// its value in a component inside the layer, or the cursor jumps.
const WindowLayer = ({ setLayers, onClose, children }) => {
  const id = useId();

  useLayoutEffect(() => {
    setLayers(layers => new Map(layers).set(id, { onClose, children }));
  }, [setLayers, id, onClose, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setLayers(layers => new Map([...layers].filter(([key]) => key !== id)));
  }, [setLayers, id]);

  return null;
};

export default WindowLayer;
