import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { pause } from '../domain/pace';
import { findAimedCode } from './aim';

const PAUSE_MS = 100;

const BarcodeCamera = ({ onCode, frame, torch = false, style }) => {
  const videoRef = useRef(null);
  const [track, setTrack] = useState(null);
  const report = useEffectEvent(codes => {
    const aimedAt = findAimedCode(codes, frame);
    if (aimedAt) {
      onCode(aimedAt.text);
    }
  });

  useEffect(() => {
    const video = videoRef.current;
    let mounted = true;

    const scan = async () => {
      const { readFrame } = await import('./readFrame.web');
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: { ideal: 1280 } },
      });
      const [camera] = stream.getVideoTracks();
      try {
        video.srcObject = stream;
        setTrack(camera);
        while (mounted) {
          const codes = await readFrame(video);
          if (mounted) {
            report(codes);
          }
          await pause(PAUSE_MS);
        }
      } finally {
        camera.stop();
      }
    };

    scan().catch(error => console.warn('The camera stopped.', error));
    return () => {
      mounted = false;
    };
  }, []);

  useEffect(() => {
    // A camera with no lamp refuses, and scanning goes on without one.
    track?.applyConstraints({ advanced: [{ torch }] }).catch(() => {});
  }, [track, torch]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        style={fill}
        autoPlay
        muted
        playsInline
        aria-hidden
      />
    </View>
  );
};

const fill = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

export default BarcodeCamera;
