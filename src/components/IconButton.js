import { StyleSheet } from 'react-native';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, color, size, style, ...rest }) => (
  <Touchable style={[styles.button, style]} {...rest}>
    <Icon name={icon} color={color} size={size} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});

export default IconButton;
