import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { english, t } from '../../domain/language';
import { colors, radius } from '../../theme';

const COMMANDS = {
  '<': {
    label: english('Delete a digit'),
    icon: 'backspace-outline',
    ink: colors.navy,
  },
  '=': {
    label: english('Check this tag'),
    icon: 'check-bold',
    ink: colors.onDark,
  },
};

const KeypadKey = ({ name, onPress }) => {
  const command = COMMANDS[name];
  return (
    <Touchable
      label={command ? t(command.label) : name}
      style={[styles.key, name === '=' && styles.enter]}
      onPress={onPress}
    >
      {command ? (
        <Icon name={command.icon} size={28} color={command.ink} />
      ) : (
        <AppText variant="display" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  enter: { borderColor: colors.navy, backgroundColor: colors.navy },
});

export default KeypadKey;
