import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { signatureBox } from '../domain/documents/strokes';
import { colors } from '../theme';
import { isNewPoint, strokePath, toBoxPoint } from '../utils/signaturePath';
import AppText from './AppText';
import Card from './Card';
import FieldNote from './FieldNote';
import { useTranslator } from './language';
import LinkButton from './LinkButton';
import Row from './Row';

const { width, height } = signatureBox;

const INK = {
  fill: 'none',
  stroke: colors.text,
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const SignaturePad = ({ value, onChange, caption, error }) => {
  const t = useTranslator();
  const points = useRef([]);
  const padWidth = useRef(width);
  const [stroke, setStroke] = useState('');

  const extend = touch => {
    const point = toBoxPoint(touch, padWidth.current);
    if (isNewPoint(points.current, point)) {
      points.current.push(point);
      setStroke(strokePath(points.current));
    }
  };
  const lift = () => {
    const finished = strokePath(points.current);
    points.current = [];
    setStroke('');
    onChange(value + finished);
  };

  // A pan that starts at once takes the touch before the page can scroll.
  const pen = Gesture.Pan()
    .withTestId('signature-pen')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extend)
    .onUpdate(extend)
    .onFinalize(lift);

  return (
    <Card>
      <View>
        <GestureDetector gesture={pen}>
          <View
            accessible
            role="img"
            aria-label={t('Signature pad')}
            collapsable={false}
            style={[styles.pad, error && styles.invalid]}
            onLayout={event => {
              padWidth.current = event.nativeEvent.layout.width;
            }}
          >
            {!value && !stroke && (
              <AppText color={colors.muted}>
                {t('Sign here with a finger')}
              </AppText>
            )}
            <View style={styles.ink}>
              <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${width} ${height}`}
              >
                {value ? <Path d={value} {...INK} /> : null}
                {stroke ? <Path d={stroke} {...INK} /> : null}
              </Svg>
            </View>
          </View>
        </GestureDetector>
        <FieldNote error={error} />
        <Row spread>
          <AppText variant="label">{caption}</AppText>
          <LinkButton
            label={t('Clear')}
            disabled={!value}
            onPress={() => onChange('')}
          />
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  pad: {
    aspectRatio: width / height,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.slate,
  },
  invalid: { borderBottomColor: colors.danger },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});

export default SignaturePad;
