import { ScrollView } from 'react-native';
import { Chip, Row } from '../../components';
import { t } from '../../domain/language';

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
            aria-label={t('Search again for {query}', { query })}
            onPress={() => onPick(query)}
          />
        ))}
      </Row>
    </ScrollView>
  );

export default RecentSearches;
