import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Row } from '../../components';
import { buzz } from '../../device/haptics';
import { lineOfCode } from '../../domain/custody/checkOff/codes';
import { describeItemName } from '../../domain/custody/checkOff/wording';
import { isHere } from '../../domain/custody/line';
import { t } from '../../domain/language';
import { limits } from '../../domain/limits';
import { useChecked } from '../../store/handOffs';
import { colors, space } from '../../theme';
import KeypadKey from './KeypadKey';
import KeypadRolls from './KeypadRolls';

const TALL = ['123', '456', '789', '<0='];
const SQUAT = ['123<', '4560', '789='];
const SHORT_WINDOW = 740;
const MOST_DIGITS = String(limits.tagNumber).length;

const lookUp = ({ job, handOff }, code) => {
  try {
    const line = lineOfCode(job, handOff, code);
    const name = describeItemName(line.item);
    return {
      words: isHere(line) ? t('Checked already: {name}', { name }) : name,
      isItem: true,
    };
  } catch (error) {
    return { words: error.message };
  }
};

const Keypad = ({ rolls, onCode }) => {
  const { height } = useWindowDimensions();
  const [rollAt, setRollAt] = useState(0);
  const [digits, setDigits] = useState('');
  const [failure, setFailure] = useState(null);
  const code = `${rolls[rollAt]?.prefix ?? ''}${digits}`;
  const found = useChecked(checkOff =>
    digits ? lookUp(checkOff, code) : null,
  );

  // The number clears at once, so the next can be typed while this one saves.
  const enter = () => {
    setDigits('');
    onCode(code, 'typed').then(
      () => buzz('scan'),
      error => {
        buzz('error');
        setFailure(error.message);
      },
    );
  };

  const press = key => {
    setFailure(null);
    if (key === '=') {
      return digits && enter();
    }
    return setDigits(typed =>
      key === '<' ? typed.slice(0, -1) : `${typed}${key}`.slice(0, MOST_DIGITS),
    );
  };

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.keypad}>
      <Row style={styles.display}>
        <KeypadRolls
          rolls={rolls}
          at={rollAt}
          code={code}
          onChange={setRollAt}
        />
        <AppText
          aria-live="polite"
          numberOfLines={2}
          variant={found?.isItem || failure ? 'strong' : 'label'}
          color={failure ? colors.danger : undefined}
        >
          {failure || found?.words || t('Type the number on the tag')}
        </AppText>
      </Row>
      {(height < SHORT_WINDOW ? SQUAT : TALL).map(keys => (
        <Row key={keys} top gap={6} style={styles.keys}>
          {Array.from(keys, key => (
            <KeypadKey key={key} name={key} onPress={() => press(key)} />
          ))}
        </Row>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  keypad: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  display: { flexGrow: 1, minHeight: 48 },
  keys: { flexGrow: 1, maxHeight: 84 },
});

export default Keypad;
