import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  EmptyState,
  errorMessage,
  Notice,
  PillFooter,
  ProgressBar,
  Screen,
} from '../../components';
import PdfView from '../../device/PdfView';
import { translateTitle } from '../../domain/documents/titles';
import { english, t } from '../../domain/language';
import { sharePdfs, usePdf } from '../../store/paperwork';
import { useWorkspace } from '../../store/workspace';
import { colors, space } from '../../theme';
import { describeNextStep } from './nextStep';

const MARKS = {
  draft: english('Draft. Nobody has signed this.'),
  reprint: english('Reprint. The original PDF has not reached this phone yet.'),
};

const DocumentScreen = ({ navigation, route, job }) => {
  const { shipmentId, documentId, draft } = route.params;
  const workspace = useWorkspace();
  const document = job.contents.get('documents', documentId);
  const pdf = usePdf({ shipmentId, document, request: draft?.request });
  const [viewError, setViewError] = useState(null);
  const { file, progress } = pdf;
  const error = pdf.error ?? viewError;

  const retry = () => {
    setViewError(null);
    pdf.retry();
  };
  const share = {
    label: t('Share'),
    disabled: !file,
    onPress: () => sharePdfs(workspace, job.shipment, [file]),
  };
  const buttons = draft
    ? {
        secondary: share,
        primary: describeNextStep(
          navigation.replace,
          shipmentId,
          draft.request,
        ),
      }
    : { primary: { ...share, icon: 'share-variant' } };

  return (
    <Screen
      title={translateTitle((document ?? draft).title)}
      scroll={false}
      onBack={navigation.goBack}
      footer={<PillFooter {...buttons} />}
    >
      {file?.mark && (
        <Notice
          tone="warning"
          message={t(MARKS[file.mark])}
          style={styles.mark}
        />
      )}
      {error && (
        <EmptyState
          icon="file-alert-outline"
          title={
            draft ? t('No draft to show yet') : t('The PDF could not be shown')
          }
          message={errorMessage(error)}
          action={{ label: t('Try again'), variant: 'outline', onPress: retry }}
        />
      )}
      {!error && file && (
        <PdfView
          folder={workspace.folder}
          path={file.path}
          style={styles.pages}
          onError={setViewError}
        />
      )}
      {!error && !file && (
        <View style={styles.waiting}>
          <AppText color={colors.muted} center>
            {t('Preparing the PDF…')}
          </AppText>
          <ProgressBar value={progress} label={t('Preparing the PDF')} />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  mark: { borderRadius: 0 },
  pages: { flex: 1, backgroundColor: colors.field },
  waiting: {
    flex: 1,
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});

export default DocumentScreen;
