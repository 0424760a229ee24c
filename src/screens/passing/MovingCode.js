import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '../../domain/language';
import { FRAMES_PER_SECOND } from '../../domain/passing/frames';
import { drawFrame } from '../../domain/passing/frameImage';
import { colors } from '../../theme';

const MovingCode = ({ frames }) => {
  const [{ side, path }, setImage] = useState(() => drawFrame(frames.next()));

  useEffect(() => {
    const timer = setInterval(
      () => setImage(drawFrame(frames.next())),
      1000 / FRAMES_PER_SECOND,
    );
    return () => clearInterval(timer);
  }, [frames]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('Moving code')}
      style={styles.code}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  code: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: 1,
    alignSelf: 'center',
    backgroundColor: colors.card,
  },
});

export default MovingCode;
