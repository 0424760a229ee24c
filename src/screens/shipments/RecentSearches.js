import { ScrollView } from 'react-native';
import { Chip, Row } from '../../components';

const RecentSearches = ({ queries, onPick }) =>
  queries.length === 0 ? null : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
    >
      <Row>
        {queries.map(query => (
          <Chip
            key={query}
            icon="history"
            label={query}
            aria-label={`Search again for ${query}`}
            onPress={() => onPick(query)}
          />
        ))}
      </Row>
    </ScrollView>
  );

export default RecentSearches;
