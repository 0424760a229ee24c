import { useState } from 'react';
import {
  AppText,
  Card,
  ConfirmDialog,
  LinkButton,
  ListRow,
  Sheet,
} from '../../components';
import { describeCustomerCopy } from '../../domain/documents/customerCopy';
import { isAdmin } from '../../domain/roles';
import {
  makeCustomerLink,
  revokeCustomerLinks,
} from '../../store/actions/customerCopy';
import { useUser, useWorkspace } from '../../store/workspace';
import { colors } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import CustomerLink from './CustomerLink';

const listEvents = ({ link, isRevoked, shownAt, sharedAt, openedAt }) => {
  if (!link) {
    return [
      isRevoked
        ? 'The link was revoked. A new one has another address.'
        : 'The customer has not been given a link yet.',
    ];
  }
  return [
    `QR code first shown ${formatDateTime(shownAt)}`,
    sharedAt && `Link shared ${formatDateTime(sharedAt)}`,
    openedAt ? `First opened ${formatDateTime(openedAt)}` : 'Not opened yet',
  ].filter(Boolean);
};

// For the crew and the office: whether the customer has had her copy.
const CustomerCopyCard = ({ job }) => {
  const workspace = useWorkspace();
  const user = useUser();
  const [shown, setShown] = useState(null);
  const copy = describeCustomerCopy(job);
  if (!copy) {
    return null;
  }
  const close = () => setShown(null);
  const showLink = async () => {
    await makeCustomerLink(workspace, job.shipment.id);
    setShown('link');
  };

  return (
    <Card>
      <ListRow
        plain
        chevron
        icon="qrcode"
        title={copy.isRevoked ? 'Make a new customer link' : 'Customer’s copy'}
        subtitle="A QR code and a link to the PDFs that the customer signed"
        onPress={showLink}
      />
      <AppText variant="label">{listEvents(copy).join('\n')}</AppText>
      {copy.link && isAdmin(user) && (
        <LinkButton
          icon="link-off"
          label="Revoke link"
          color={colors.danger}
          onPress={() => setShown('revoke')}
        />
      )}
      {shown === 'link' && copy.link && (
        <Sheet visible title="Customer’s copy" onClose={close}>
          <CustomerLink job={job} copy={copy} />
        </Sheet>
      )}
      <ConfirmDialog
        danger
        visible={shown === 'revoke'}
        title="Revoke the customer’s link?"
        message="It stops working for everyone once this device has synced. PDFs that were already saved cannot be taken back."
        confirmLabel="Revoke"
        onConfirm={() => revokeCustomerLinks(workspace, job.shipment.id)}
        onClose={close}
      />
    </Card>
  );
};

export default CustomerCopyCard;
