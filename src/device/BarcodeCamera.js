import { Platform } from 'react-native';
import { Camera, CameraType } from 'react-native-camera-kit';

const FORMATS = ['code-128', 'code-39', 'qr', 'ean-13', 'ean-8'];
// Android calls an EAN-13 that starts with 0 a UPC-A, and drops the 0.
const ANDROID_FORMATS = [...FORMATS, 'upc-a'];
// The library's own pause is two seconds, too slow for a row of cartons.
const PAUSE_MS = 100;

// `frame` is the size, in whole points, of the area in the middle that counts.
const BarcodeCamera = ({ onCode, frame, torch = false, style }) => (
  <Camera
    style={style}
    cameraType={CameraType.Back}
    resizeMode="cover"
    scanBarcode
    barcodeFrameSize={frame}
    scanThrottleDelay={PAUSE_MS}
    allowedBarcodeTypes={Platform.OS === 'android' ? ANDROID_FORMATS : FORMATS}
    torchMode={torch ? 'on' : 'off'}
    onReadCode={({ nativeEvent: { codeStringValue, codeFormat } }) => {
      if (codeStringValue) {
        onCode(
          codeFormat === 'upc-a' ? `0${codeStringValue}` : codeStringValue,
        );
      }
    }}
  />
);

export default BarcodeCamera;
