import { StyleSheet } from 'react-native';
import { AppText } from '../../components';
import { t } from '../../domain/language';
import { useIsDirectoryWhole } from '../../store/shipmentSearch';
import { space } from '../../theme';

const OlderComing = () =>
  useIsDirectoryWhole() ? null : (
    <AppText role="status" variant="label" center style={styles.line}>
      {t('Current jobs are here. Older ones are still coming.')}
    </AppText>
  );

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

export default OlderComing;
