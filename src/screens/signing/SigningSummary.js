import { StyleSheet } from 'react-native';
import { AppText, Card, Divider, LinkButton, Row } from '../../components';
import { ifAny, joined, phrase } from '../../domain/documents/phrase';
import { space } from '../../theme';
import Headlines from './Headlines';
import LanguageSwitch from './LanguageSwitch';
import ReviewRow from './ReviewRow';

// Few enough that the pad stays in view.
const MOST_ROWS = 2;

const SigningSummary = ({ reading, onRead }) => {
  const { review, remarks, say } = reading;
  const { noted } = review.parts;
  const unseen = joined(' · ', [
    ifAny('review.moreNoted', noted.length - MOST_ROWS),
    ifAny('review.remarkCount', remarks.length),
  ]);

  return (
    <Card>
      <Headlines reading={reading} />
      {noted.length > 0 && <Divider />}
      {noted.slice(0, MOST_ROWS).map(entry => (
        <ReviewRow key={entry.id} brief entry={entry} reading={reading} />
      ))}
      {unseen ? <AppText variant="label">{say(unseen)}</AppText> : null}
      <Divider />
      <Row spread wrap gap={0} style={styles.last}>
        <LinkButton label={say(phrase('review.readAll'))} onPress={onRead} />
        <LanguageSwitch reading={reading} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  last: { marginVertical: -space.sm },
});

export default SigningSummary;
