import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../theme';

// Readers need four clear modules around the code.
const QUIET_MODULES = 4;

const QrCode = ({ text, label, size = 220 }) => {
  const code = encode(text, { ecc: 'M', border: QUIET_MODULES });
  const modules = code.data
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    .join('');
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Rect width={code.size} height={code.size} fill={colors.card} />
        <Path d={modules} fill={colors.camera} />
      </Svg>
    </View>
  );
};

export default QrCode;
