import { StyleSheet } from 'react-native';
import { colors, space } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

const FieldNote = ({ id, error, hint }) =>
  error || hint ? (
    <Row gap={space.xs} style={styles.note}>
      {error ? (
        <Icon name="alert-circle" size={16} color={colors.danger} />
      ) : null}
      <AppText
        id={id}
        role={error ? 'alert' : undefined}
        aria-live={error ? 'polite' : undefined}
        variant="label"
        color={error ? colors.danger : colors.muted}
      >
        {error || hint}
      </AppText>
    </Row>
  ) : null;

const styles = StyleSheet.create({
  note: { paddingTop: space.xs, paddingHorizontal: space.xs },
});

export default FieldNote;
