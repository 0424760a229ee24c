import { View } from 'react-native';
import { AppText } from '../../components';
import { partyName } from '../../domain/custody/index';
import { joined, phrase } from '../../domain/documents/phrase';

// What the documents come to, and which documents one signature covers.
const Headlines = ({ reading }) => {
  const { review, state, say } = reading;
  const [first, ...others] = review.headlines;
  const [receiver, giver] = state.sitting.parties.map(partyName);
  return (
    <View>
      <AppText variant="title">{say(first)}</AppText>
      {others.map((headline, at) => (
        <AppText key={at}>{say(headline)}</AppText>
      ))}
      {review.hasHandOff && (
        <AppText>{say(phrase('review.handOver', { giver, receiver }))}</AppText>
      )}
      <AppText variant="label">
        {say(
          phrase('review.toSign', { titles: joined(' · ', review.headings) }),
        )}
      </AppText>
    </View>
  );
};

export default Headlines;
