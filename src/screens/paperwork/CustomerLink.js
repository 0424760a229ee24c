import { StyleSheet, View } from 'react-native';
import {
  AppText,
  LinkButton,
  Notice,
  QrCode,
  Row,
  showToast,
} from '../../components';
import { isBrowser } from '../../device/appInfo';
import { composeEmail } from '../../device/composeEmail';
import { shareText } from '../../device/shareText';
import { phrase } from '../../domain/documents/phrase';
import { createSpeaker } from '../../domain/documents/speaker';
import { t } from '../../domain/language';
import { buildLinkUrl, noteLinkShared } from '../../store/actions/customerCopy';
import { selectIsUnsent, selectOrganisation } from '../../store/selectors';
import { useSelected, useWorkspace } from '../../store/workspace';
import { space } from '../../theme';

// The QR code of the customer's link, and the ways to send it to her.
const CustomerLink = ({ job, copy: { link, documents, language } }) => {
  const workspace = useWorkspace();
  const carrier = useSelected(selectOrganisation);
  const isWaiting = useSelected(
    live =>
      selectIsUnsent(live, 'customerLinks', link.id) ||
      documents.some(({ id }) => selectIsUnsent(live, 'documents', id)),
  );
  const { id: shipmentId, number, customerEmail } = job.shipment;
  const url = buildLinkUrl(workspace, link);
  const say = createSpeaker({ language });
  const subject = say(phrase('copy.subject', { number }));
  const body = say(phrase('copy.message', { carrier: carrier.name, url }));

  const share = async () => {
    if (await shareText(isBrowser ? url : body)) {
      await noteLinkShared(workspace, shipmentId);
    }
    if (isBrowser) {
      showToast(t('Copied'));
    }
  };
  const email = async () => {
    await composeEmail({ to: customerEmail, subject, body });
    await noteLinkShared(workspace, shipmentId);
  };

  return (
    <View style={styles.link}>
      <AppText center>{say(phrase('copy.scan'))}</AppText>
      <View style={styles.code}>
        <QrCode text={url} label={t('QR code of the customer’s link')} />
      </View>
      <Row wrap gap={space.lg} style={styles.actions}>
        <LinkButton
          icon={isBrowser ? 'content-copy' : 'share-variant-outline'}
          label={isBrowser ? t('Copy link') : t('Share link')}
          onPress={share}
        />
        {customerEmail ? (
          <LinkButton
            icon="email-outline"
            label={t('E-mail link')}
            onPress={email}
          />
        ) : null}
      </Row>
      {customerEmail ? (
        <AppText center variant="label">
          {customerEmail}
        </AppText>
      ) : null}
      {isWaiting && (
        <Notice tone="info" message={say(phrase('copy.waiting'))} />
      )}
      <AppText selectable center variant="label" testID="customer-link">
        {url}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  link: { gap: space.xs },
  code: { alignItems: 'center' },
  actions: { justifyContent: 'center' },
});

export default CustomerLink;
