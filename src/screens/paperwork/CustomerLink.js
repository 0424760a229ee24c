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
import { writeLinkMessage } from '../../domain/documents/customerCopy';
import { buildLinkUrl, noteLinkShared } from '../../store/actions/customerCopy';
import { selectIsUnsent, selectOrganisation } from '../../store/selectors';
import { useSelected, useWorkspace } from '../../store/workspace';
import { space } from '../../theme';

// The QR code of the customer's link, and the ways to send it to her.
const CustomerLink = ({ job, copy: { link, documents } }) => {
  const workspace = useWorkspace();
  const carrier = useSelected(selectOrganisation);
  const isWaiting = useSelected(
    live =>
      selectIsUnsent(live, 'customerLinks', link.id) ||
      documents.some(({ id }) => selectIsUnsent(live, 'documents', id)),
  );
  const { id: shipmentId, customerEmail } = job.shipment;
  const url = buildLinkUrl(workspace, link);
  const message = writeLinkMessage(job, carrier, url);

  const share = async () => {
    if (await shareText(isBrowser ? url : message.body)) {
      await noteLinkShared(workspace, shipmentId);
    }
    if (isBrowser) {
      showToast('Copied');
    }
  };
  const email = async () => {
    await composeEmail({ to: customerEmail, ...message });
    await noteLinkShared(workspace, shipmentId);
  };

  return (
    <View style={styles.link}>
      <AppText center>
        Point a phone’s camera at this code to get the signed PDFs. No account
        is needed.
      </AppText>
      <View style={styles.code}>
        <QrCode text={url} label="QR code of the customer’s link" />
      </View>
      <Row wrap gap={space.lg} style={styles.actions}>
        <LinkButton
          icon={isBrowser ? 'content-copy' : 'share-variant-outline'}
          label={isBrowser ? 'Copy link' : 'Share link'}
          onPress={share}
        />
        {customerEmail ? (
          <LinkButton
            icon="email-outline"
            label="E-mail link"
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
        <Notice
          tone="info"
          message="The page will have this paperwork once this phone has synced. Keep the link, and open it later."
        />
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
