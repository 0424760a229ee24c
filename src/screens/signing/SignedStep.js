import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, PillFooter, Screen } from '../../components';
import { partyName } from '../../domain/custody/index';
import { phrase } from '../../domain/documents/phrase';
import { createSpeaker, getAppLanguage } from '../../domain/documents/speaker';
import { t } from '../../domain/language';
import { openPdf } from '../../store/actions/pdfs';
import { sharePdfs } from '../../store/paperwork';
import { useWorkspace } from '../../store/workspace';
import { colors, space } from '../../theme';
import SignedCopy from './SignedCopy';
import SignedPdfRow from './SignedPdfRow';

const SignedStep = ({ job, state, onOpenDocument, onDone }) => {
  const workspace = useWorkspace();
  const { documents, sitting, lastLanguage: language } = state;
  const isRefusal = Boolean(sitting.request.refusal);
  const movedCustody = documents.some(one => one.kind === 'handoff_receipt');

  const share = async () => {
    const files = await Promise.all(
      documents.map(document => openPdf(workspace, document)),
    );
    await sharePdfs(workspace, job.shipment, files);
  };

  return (
    <Screen
      title={isRefusal ? t('Recorded') : t('Signed')}
      footer={
        <PillFooter
          secondary={{ label: t('Done'), onPress: onDone }}
          primary={{
            label: t('Share copy'),
            onPress: share,
          }}
        />
      }
    >
      <View style={styles.result}>
        <Icon
          name={isRefusal ? 'file-alert-outline' : 'check-circle'}
          size={56}
          color={isRefusal ? colors.warning : colors.success}
        />
        <AppText variant="title" center>
          {isRefusal
            ? t('Recorded as not signed')
            : t('Signed by both parties')}
        </AppText>
        <AppText color={colors.muted} center>
          {movedCustody &&
            `${t('{name} has custody.', { name: partyName(sitting.parties[0]) })} `}
          {isRefusal
            ? t('Only the crew signed this report.')
            : t('Please hand the phone back to the crew.')}
        </AppText>
        {!isRefusal && language !== getAppLanguage() && (
          <AppText center>
            {createSpeaker({ language })(phrase('sign.signedHandBack'))}
          </AppText>
        )}
      </View>
      <Card flush>
        {documents.map(document => (
          <SignedPdfRow
            key={document.id}
            document={document}
            onOpen={() => onOpenDocument(document.id)}
          />
        ))}
      </Card>
      <SignedCopy job={job} documents={documents} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: space.sm, padding: space.lg },
});

export default SignedStep;
