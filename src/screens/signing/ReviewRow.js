import { StyleSheet, View } from 'react-native';
import { AppText, LinkButton, Row } from '../../components';
import { asItemName, phrase } from '../../domain/documents/phrase';
import { describeEntry } from '../../domain/documents/reviewEntries';
import { colors, size, space } from '../../theme';
import ChangedMark from './ChangedMark';
import ItemTag from './ItemTag';
import RemarkLine from './RemarkLine';
import ReviewBlock from './ReviewBlock';

const chooseAsk = ({ subject, row }, remarks) => {
  if (subject.asksValue) {
    return row.declaredValue ? 'value.change' : 'value.declare';
  }
  if (subject.author || remarks.length > 0) {
    return 'remark.edit';
  }
  return subject.isAbsent || subject.isVoid ? 'remark.add' : 'remark.disagree';
};

// One row of a document. `brief` gives only its first note.
const ReviewRow = ({ entry, reading, brief, style }) => {
  const { job, review, say, onRemark, onValue } = reading;
  const { subject } = entry;
  const { itemId, tag } = subject;
  // A check-off holds only the tags of pieces that are in order.
  const name = say(
    subject.name ?? asItemName(job.contents.get('items', itemId)?.name),
  );
  const { details, blocks } = describeEntry(entry, say);
  const remarks = reading.remarks.filter(
    remark => itemId && remark.itemId === itemId && !subject.author,
  );
  const ask = say(phrase(chooseAsk(entry, remarks)));
  const below = brief ? [] : blocks;

  return (
    <View style={style}>
      <ChangedMark entry={entry} reading={reading} />
      <Row>
        {tag !== undefined && (
          <ItemTag
            job={job}
            itemId={itemId}
            tag={tag}
            voided={subject.isVoid}
          />
        )}
        <View style={styles.words}>
          <AppText variant="strong">{name}</AppText>
          {brief && (
            <AppText variant="label" color={colors.warning} numberOfLines={2}>
              {blocks[0]?.lines[0].text}
            </AppText>
          )}
          {details ? <AppText variant="label">{details}</AppText> : null}
        </View>
        {!subject.isFixed && (
          <LinkButton
            maxFontSizeMultiplier={1.3}
            label={ask}
            aria-label={`${ask}: ${tag ?? name}`}
            style={styles.ask}
            onPress={() =>
              subject.asksValue
                ? onValue(entry.row)
                : onRemark({ ...subject, name })
            }
          />
        )}
      </Row>
      {below.length + remarks.length > 0 && (
        <View style={[styles.more, tag !== undefined && styles.underName]}>
          {below.map((block, at) => (
            <ReviewBlock key={at} block={block} review={review} say={say} />
          ))}
          {remarks.map((remark, at) => (
            <RemarkLine key={at} remark={remark} say={say} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1 },
  ask: { maxWidth: '34%' },
  more: { gap: space.xs, paddingBottom: space.xs },
  underName: { paddingLeft: size.target + space.sm },
});

export default ReviewRow;
