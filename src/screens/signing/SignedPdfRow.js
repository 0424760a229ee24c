import { StyleSheet, View } from 'react-native';
import { errorMessage, Notice, ProgressBar } from '../../components';
import { usePdf } from '../../store/paperwork';
import { space } from '../../theme';
import DocumentRow from '../paperwork/DocumentRow';

// A document that was just signed, while its PDF is made.
const SignedPdfRow = ({ document, onOpen }) => {
  const { file, progress, error, retry } = usePdf({ document });
  const subtitle = error ? 'No PDF yet' : 'Making the PDF…';
  return (
    <>
      <DocumentRow
        document={document}
        subtitle={file ? 'PDF saved on this phone' : subtitle}
        onPress={onOpen}
      />
      {!file && (
        <View style={styles.pending}>
          {error ? (
            <Notice
              tone="error"
              title="The signatures are saved, but the PDF could not be made"
              message={errorMessage(error)}
              action={{ label: 'Try again', onPress: retry }}
            />
          ) : (
            <ProgressBar value={progress} label={`Making ${document.title}`} />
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
