import { StyleSheet } from 'react-native';
import { Icon, TagSticker, Touchable } from '../../components';
import { t } from '../../domain/language';

// The tag being typed. Where there are several rolls, a tap moves to the next.
const KeypadRolls = ({ rolls, at, code, onChange }) => {
  const sticker = (
    <TagSticker large label={code || '–'} colour={rolls[at]?.colour} />
  );
  return rolls.length > 1 ? (
    <Touchable
      label={t('Tag {code}. Change the roll', { code })}
      style={styles.switch}
      onPress={() => onChange((at + 1) % rolls.length)}
    >
      {sticker}
      <Icon name="unfold-more-horizontal" />
    </Touchable>
  ) : (
    sticker
  );
};

const styles = StyleSheet.create({
  switch: { flexDirection: 'row', alignItems: 'center' },
});

export default KeypadRolls;
