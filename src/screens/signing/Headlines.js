import { View } from 'react-native';
import { AppText } from '../../components';

// What the documents come to, and which documents one signature covers.
const Headlines = ({ review, sitting }) => (
  <View>
    {review.headlines.map((headline, at) => (
      <AppText key={headline} variant={at === 0 ? 'title' : 'body'}>
        {headline}
      </AppText>
    ))}
    <AppText variant="label">
      You sign: {sitting.documents.map(({ title }) => title).join(' · ')}
    </AppText>
  </View>
);

export default Headlines;
