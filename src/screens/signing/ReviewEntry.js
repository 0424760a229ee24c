import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../components';
import { describeEntry } from '../../domain/documents/reviewEntries';
import { colors, space } from '../../theme';
import ChangedMark from './ChangedMark';
import ReviewBlock from './ReviewBlock';
import ReviewRow from './ReviewRow';

// A row of a document, a heading, or a section that has no rows.
const ReviewEntry = ({ entry, reading }) => {
  if (entry.subject) {
    return <ReviewRow entry={entry} reading={reading} style={styles.entry} />;
  }
  const { review, say } = reading;
  const { title, blocks } = describeEntry(entry, say);
  return (
    <View>
      {title ? <SectionHeading title={title} style={styles.heading} /> : null}
      {blocks.length > 0 && (
        <View style={[styles.entry, styles.blocks]}>
          <ChangedMark entry={entry} reading={reading} />
          {blocks.map((block, at) => (
            <ReviewBlock key={at} block={block} review={review} say={say} />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.md, paddingTop: space.sm },
  entry: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  blocks: { gap: space.sm },
});

export default ReviewEntry;
