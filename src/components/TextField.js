import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import WindowShownContext from '../device/window/WindowShownContext';
import { colors, fonts, size, space } from '../theme';
import AppText from './AppText';
import FieldNote from './FieldNote';
import fieldStyles from './fieldStyles';
import Icon from './Icon';
import { hideError } from './toasts';
import { useTypedText } from './typedText';
import useAction from './useAction';

// Number pads, e-mail and password keyboards have no microphone key, so no kind uses them.
const KINDS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  number: { keyboardType: 'numbers-and-punctuation', autoCorrect: false },
  email: { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'email' },
  plain: { autoCapitalize: 'none', autoCorrect: false },
};

// Text passes through whole: rewriting or cutting it would interrupt dictation.
const TextField = ({
  ref,
  label,
  value,
  onChange,
  onSubmit,
  onFocus,
  onBlur,
  error,
  hint,
  kind = 'text',
  inline,
  filled,
  icon,
  right,
  multiline,
  autoFocus,
  disabled,
  style,
  ...rest
}) => {
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  const isWindowShown = useContext(WindowShownContext);
  const [focusesLater] = useState(autoFocus && !isWindowShown);
  useEffect(() => {
    if (focusesLater && isWindowShown) {
      input.current.focus();
    }
  }, [focusesLater, isWindowShown]);
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [submit] = useAction(onSubmit);
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
  const text = String(value ?? '');
  // A filled field is a search, which is no loss.
  useTypedText(filled ? '' : text);
  const stacked = !inline && !filled;

  return (
    <View style={style}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => input.current.focus()}
        style={[
          fieldStyles.box,
          (filled || disabled) && fieldStyles.filled,
          focused && fieldStyles.focused,
          error && fieldStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={22} color={colors.muted} />}
        <View
          style={[
            stacked ? styles.stacked : styles.inline,
            icon && styles.afterIcon,
            !right && styles.last,
          ]}
        >
          {!filled && <AppText variant="label">{label}</AppText>}
          <Input
            ref={input}
            aria-label={label}
            aria-invalid={Boolean(error)}
            aria-describedby={error || hint ? noteId : undefined}
            value={text}
            onChangeText={typed => {
              hideError();
              onChange(typed);
            }}
            onSubmitEditing={onSubmit && (() => submit())}
            onFocus={event => {
              setFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setFocused(false);
              onBlur?.(event);
            }}
            autoFocus={autoFocus && !focusesLater}
            readOnly={disabled}
            multiline={multiline}
            autoComplete="off"
            keyboardAppearance="light"
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.muted}
            style={[
              styles.input,
              stacked ? styles.underLabel : styles.wholeHeight,
              multiline && styles.multiline,
            ]}
            {...KINDS[kind]}
            {...rest}
          />
        </View>
        {right}
      </Pressable>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
};

const styles = StyleSheet.create({
  stacked: { flex: 1, paddingTop: 6 },
  inline: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  afterIcon: { paddingLeft: space.sm },
  last: { paddingRight: space.md },
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  underLabel: { minHeight: 30, paddingBottom: space.xs },
  wholeHeight: { flex: 1, minHeight: size.target },
  multiline: { minHeight: 72, paddingTop: space.xs, textAlignVertical: 'top' },
});

export default TextField;
