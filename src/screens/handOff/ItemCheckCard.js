import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AppText, Card, Chip, Icon, Row, Touchable } from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import {
  earlierDamage,
  earlierDamageWords,
  lineWords,
  nameWithTag,
} from '../../domain/custody/checkOff/wording';
import { isHere } from '../../domain/custody/line';
import { t } from '../../domain/language';
import { checkItem, uncheckItem } from '../../store/actions/handOffs';
import { useChecked, useCheckOff } from '../../store/handOffs';
import { colors, size, space } from '../../theme';
import LineMark from './LineMark';

const FIVE_CHIPS = 350;
const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

const describeCaption = (job, handOff, line) => {
  if (line.isDisputed) {
    return t('Marks disagree · Tap to settle');
  }
  if (line.result === 'missing') {
    return t('Missing · See where to look');
  }
  const earlier = earlierDamageWords(earlierDamage(job, line, handOff));
  const isPlain =
    line.result === 'present' &&
    line.handed === line.item.quantity &&
    !line.place;
  return isPlain && earlier
    ? earlier
    : `${lineWords(line)} · ${earlier || translateRoomName(line.item.room)}`;
};

// The piece touched last. The card keeps its size and its buttons their places,
// so nothing new ever appears under a finger.
const ItemCheckCard = ({ onOpen, onDamage }) => {
  const { workspace, handOff } = useCheckOff();
  const line = useChecked(checkOff => checkOff.line(checkOff.touchedId()));
  const caption = useChecked(
    ({ job }) => line && describeCaption(job, handOff, line),
  );
  const item = line?.item;
  const isMissing = line?.result === 'missing';
  const mark = result => () =>
    checkItem(workspace, handOff, { itemId: item.id, result });
  const undo = () =>
    uncheckItem(workspace, handOff, { itemId: item.id }).catch(error => {
      if (error.problem !== 'marked_by_another') {
        throw error;
      }
      onOpen({ name: 'undo', itemId: item.id, message: error.message });
    });
  const chip = {
    disabled: !line,
    maxFontSizeMultiplier: 1.2,
    style: styles.chip,
  };
  // Five chips do not fit a small phone or large text.
  const { width, fontScale } = useWindowDimensions();
  const isTight =
    width / Math.min(fontScale, chip.maxFontSizeMultiplier) < FIVE_CHIPS;
  const undoChip = (
    <Chip
      {...chip}
      label={t('Undo')}
      disabled={!line?.method}
      style={isTight ? styles.undo : styles.chip}
      onPress={undo}
    />
  );

  return (
    <Card flush>
      <View style={styles.card}>
        <Row gap={space.xs}>
          {line ? (
            <Touchable
              aria-live="polite"
              testID="touched-piece"
              style={styles.piece}
              onPress={() =>
                onOpen({
                  name: line.isDisputed ? 'settle' : 'piece',
                  itemId: item.id,
                })
              }
            >
              <LineMark line={line} />
              <View style={styles.words}>
                <AppText variant="strong" {...ONE_LINE}>
                  {nameWithTag(item)}
                </AppText>
                <AppText variant="label" {...ONE_LINE}>
                  {caption}
                </AppText>
              </View>
              <Icon name="chevron-right" color={colors.muted} />
            </Touchable>
          ) : (
            <View style={styles.piece}>
              <Icon name="gesture-tap" color={colors.muted} />
              <AppText
                variant="label"
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {t(
                  'Tap, scan or type a tag to check it. Then note any damage or loss here.',
                )}
              </AppText>
            </View>
          )}
          {isTight && undoChip}
        </Row>
        <Row top gap={4}>
          {!isTight && undoChip}
          <Chip
            {...chip}
            label={t('Stays')}
            disabled={!(line?.due > 0)}
            selected={line?.staying > 0}
            onPress={() => onOpen({ name: 'stay', itemId: item.id })}
          />
          <Chip
            {...chip}
            label={t('Short')}
            disabled={!(line?.due + line?.shortBefore > 1)}
            selected={line?.shortBy > 0 && isHere(line)}
            onPress={() => onOpen({ name: 'short', itemId: item.id })}
          />
          <Chip
            {...chip}
            label={t('Damage')}
            selected={Boolean(line) && isHere(line) && line.findings.length > 0}
            onPress={() => onDamage(item.id)}
          />
          <Chip
            {...chip}
            label={t('Missing')}
            restMs={400}
            disabled={!(line?.due > 0)}
            selected={isMissing}
            onPress={mark(isMissing ? 'present' : 'missing')}
          />
        </Row>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.sm, paddingTop: 2, gap: 2 },
  piece: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
  },
  undo: { flexShrink: 0, paddingHorizontal: space.xs, marginVertical: 2 },
  words: { flex: 1 },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.target,
    paddingHorizontal: 2,
  },
});

export default ItemCheckCard;
