import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { t } from '../domain/language';
import { colors, radius, size, space, type } from '../theme';
import AppText from './AppText';
import FieldNote from './FieldNote';
import fieldStyles from './fieldStyles';
import Icon from './Icon';
import ListRow from './ListRow';
import useAction from './useAction';

// Part of a row shows at the foot, as a sign that the list scrolls.
const LIST_HEIGHT = 5.7 * (size.footer + 1);

const arrowDown = () => <Icon name="chevron-down" />;
const arrowUp = () => <Icon name="chevron-up" />;
const keepValue = () => {};

const renderOption = ({ item, label, isSelected, onPress }) => (
  <ListRow
    title={label}
    label={label}
    selected={isSelected}
    onPress={() => onPress(item)}
  />
);

const Dropdown = ({
  label,
  options,
  value,
  onChange,
  placeholder = t('Choose'),
  error,
  disabled,
  style,
}) => {
  const [open, setOpen] = useState(false);
  const [labelWidth, setLabelWidth] = useState(0);
  const [choose] = useAction(option => onChange(option.value));
  const shown = options.find(option => option.value === value)?.label;

  return (
    <View style={style}>
      <DropDownPicker
        open={open}
        setOpen={setOpen}
        items={options.map(option => ({
          label: option.label,
          value: option.value,
        }))}
        value={shown === undefined ? null : value}
        setValue={keepValue}
        onSelectItem={choose}
        placeholder={placeholder}
        disabled={disabled}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={LIST_HEIGHT}
        zIndex={0}
        renderListItem={renderOption}
        ArrowDownIconComponent={arrowDown}
        ArrowUpIconComponent={arrowUp}
        scrollViewProps={{ keyboardShouldPersistTaps: 'handled' }}
        labelProps={{ numberOfLines: 1, maxFontSizeMultiplier: 1.5 }}
        props={{
          // TouchableOpacity does not pass `role` on.
          accessibilityRole: 'button',
          'aria-label': `${label}: ${shown ?? placeholder}`,
          'aria-expanded': open,
        }}
        style={[
          fieldStyles.box,
          error && fieldStyles.invalid,
          { paddingLeft: labelWidth + 2 * space.md },
        ]}
        disabledStyle={fieldStyles.filled}
        textStyle={type.strong}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
      />
      <View
        aria-hidden
        style={styles.label}
        onLayout={event => setLabelWidth(event.nativeEvent.layout.width)}
      >
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
      <FieldNote error={error} />
    </View>
  );
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: space.md,
    maxWidth: '45%',
    height: size.target + 2,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  placeholder: { ...type.body, color: colors.muted },
  // The list pushes the page down: Android drops touches outside a parent's bounds.
  list: {
    position: 'relative',
    top: 0,
    borderTopWidth: 0,
    borderRadius: radius.md,
    borderColor: colors.inputBorder,
  },
});

export default Dropdown;
