import { View } from 'react-native';
import { pause } from '../domain/pace';
import { colors } from '../theme';
import ListRow from './ListRow';
import Sheet from './Sheet';

// iOS refuses to present a dialog or picker while the menu is still leaving.
const LEAVING_MS = 60;

const ActionMenu = ({ visible, title, actions, onClose }) => {
  const choose = async action => {
    onClose();
    await pause(LEAVING_MS);
    await action.onPress();
  };
  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <View>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            label={action.detail ? undefined : action.label}
            title={action.label}
            subtitle={action.detail}
            icon={action.icon}
            color={action.danger ? colors.danger : undefined}
            disabled={action.disabled}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
};

export default ActionMenu;
