import { View } from 'react-native';
import { AppText } from '../../components';

// What the documents come to, and which documents one signature covers.
const Headlines = ({ review, sitting }) => {
  const [first, ...others] = review.headlines;
  return (
    <View>
      <AppText variant="title">{first}</AppText>
      {others.length > 0 && <AppText>{others.join(' · ')}</AppText>}
      <AppText variant="label">
        To sign: {sitting.documents.map(({ title }) => title).join(' · ')}
      </AppText>
    </View>
  );
};

export default Headlines;
