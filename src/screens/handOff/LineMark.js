import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components';
import { findLineState } from '../../domain/custody/checkOff/wording';
import { radius } from '../../theme';
import { lineLooks } from './looks';

const LineMark = ({ line }) => {
  const { fill, ink, edge = fill, icon } = lineLooks[findLineState(line)];
  return (
    <View style={[styles.mark, { backgroundColor: fill, borderColor: edge }]}>
      {icon && <Icon name={icon} size={18} color={ink} />}
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});

export default LineMark;
