import { read } from '@dr.pogodin/react-native-fs';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { t } from '../domain/language/index.js';
import { fromFileUri } from './fileUri';
import { buildPreviewLabels } from './previewLabels';

// The file crosses in parts, so that a long one never sits in the app's heap.
const PART_BYTES = 768 * 1024;

const PdfView = ({ folder, path, style, onError }) => {
  const webView = useRef(null);
  const [restarts, setRestarts] = useState(0);
  const source = useMemo(
    () => ({
      html: require('./pdfPreview/page.generated').default,
      baseUrl: 'https://preview.invalid/',
    }),
    [],
  );

  const answerPage = async ({ position, error }) => {
    if (error !== undefined) {
      throw new Error(error);
    }
    const asker = webView.current;
    const size = await folder.size(path);
    const file = fromFileUri(await folder.uri(path));
    const length = Math.min(PART_BYTES, size - position);
    const base64 = await read(file, length, position, 'base64');
    if (asker === webView.current) {
      const part = JSON.stringify({
        base64,
        position,
        size,
        labels: buildPreviewLabels(),
      });
      asker?.injectJavaScript(`receivePdfPart(${part}); true;`);
    }
  };

  return (
    <View style={style}>
      <WebView
        key={`${path} ${restarts}`}
        ref={webView}
        source={source}
        style={styles.page}
        scrollEnabled={false}
        setBuiltInZoomControls={false}
        onMessage={({ nativeEvent }) =>
          answerPage(JSON.parse(nativeEvent.data)).catch(error =>
            onError?.(error),
          )
        }
        onError={({ nativeEvent }) =>
          onError?.(new Error(nativeEvent.description))
        }
        onContentProcessDidTerminate={() => setRestarts(restarts + 1)}
        onRenderProcessGone={({ nativeEvent }) =>
          nativeEvent.didCrash
            ? onError?.(new Error(t('The preview stopped.')))
            : setRestarts(restarts + 1)
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { backgroundColor: 'transparent' },
});

export default PdfView;
