import { StyleSheet } from 'react-native';
import { AppText, Card, Divider, LinkButton, Row } from '../../components';
import { counted } from '../../domain/plural';
import { space } from '../../theme';
import Headlines from './Headlines';
import ReviewRow from './ReviewRow';

// Few enough that the pad stays in view.
const MOST_ROWS = 2;

const SigningSummary = ({ job, state, review, onRemark, onRead }) => {
  const more = review.noted.length - MOST_ROWS;
  const unseen = [
    more > 0 && `${more} more noted`,
    state.remarks.length > 0 && counted(state.remarks.length, 'remark'),
  ].filter(Boolean);

  return (
    <Card>
      <Headlines review={review} sitting={state.sitting} />
      {review.noted.length > 0 && <Divider />}
      {review.noted.slice(0, MOST_ROWS).map(row => (
        <ReviewRow
          key={row.id}
          brief
          job={job}
          row={row}
          state={state}
          onRemark={onRemark}
        />
      ))}
      <Divider />
      <Row spread wrap gap={0} style={styles.last}>
        <LinkButton label="Read the whole document" onPress={onRead} />
        <AppText variant="label">{unseen.join(' · ')}</AppText>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  last: { marginVertical: -space.sm },
});

export default SigningSummary;
