import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../components';
import { highlight } from '../../domain/search';
import { colors, tones } from '../../theme';

const Highlighted = ({ text, query, ...rest }) => (
  <AppText {...rest}>
    {query
      ? highlight(text, query).map((part, index) => (
          <Text key={index} style={part.matched && styles.match}>
            {part.text}
          </Text>
        ))
      : text}
  </AppText>
);

const styles = StyleSheet.create({
  match: {
    backgroundColor: tones.warning.fill,
    color: colors.text,
    textDecorationLine: 'underline',
  },
});

export default Highlighted;
