import { StyleSheet, View } from 'react-native';
import { errorMessage, Notice, ProgressBar } from '../../components';
import { translateTitle } from '../../domain/documents/titles';
import { t } from '../../domain/language';
import { usePdf } from '../../store/paperwork';
import { space } from '../../theme';
import DocumentRow from '../paperwork/DocumentRow';

// A document that was just signed, while its PDF is made.
const SignedPdfRow = ({ document, onOpen }) => {
  const { file, progress, error, retry } = usePdf({ document });
  const subtitle = error ? t('No PDF yet') : t('Making the PDF…');
  return (
    <>
      <DocumentRow
        document={document}
        subtitle={file ? t('PDF saved on this phone') : subtitle}
        onPress={onOpen}
      />
      {!file && (
        <View style={styles.pending}>
          {error ? (
            <Notice
              tone="error"
              title={t(
                'The signatures are saved, but the PDF could not be made',
              )}
              message={errorMessage(error)}
              action={{ label: t('Try again'), onPress: retry }}
            />
          ) : (
            <ProgressBar
              value={progress}
              label={t('Making {title}', {
                title: translateTitle(document.title),
              })}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pending: { padding: space.md },
});

export default SignedPdfRow;
