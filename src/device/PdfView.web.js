import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { buildPreviewLabels } from './previewLabels';

const PdfView = ({ folder, path, style, onError }) => {
  const hostRef = useRef(null);
  const report = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    // Each file gets its own element, so a slow one cannot cover a later one.
    const host = hostRef.current.appendChild(document.createElement('div'));
    const fail = error => host.isConnected && report(error);
    const showing = Promise.all([
      import('./pdfPreview/inBrowser.web'),
      folder.readBytes(path),
    ]).then(([{ showPdf }, bytes]) =>
      showPdf(host, bytes, buildPreviewLabels(), fail),
    );
    showing.catch(fail);

    return () => {
      host.remove();
      showing.then(
        close => close(),
        () => {},
      );
    };
  }, [folder, path]);

  return <View ref={hostRef} style={style} />;
};

export default PdfView;
