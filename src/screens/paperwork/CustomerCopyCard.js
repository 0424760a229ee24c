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
import { t } from '../../domain/language';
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
        ? t('The link was revoked. A new one has another address.')
        : t('The customer has not been given a link yet.'),
    ];
  }
  return [
    t('QR code first shown {time}', { time: formatDateTime(shownAt) }),
    sharedAt && t('Link shared {time}', { time: formatDateTime(sharedAt) }),
    openedAt
      ? t('First opened {time}', { time: formatDateTime(openedAt) })
      : t('Not opened yet'),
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
        title={
          copy.isRevoked ? t('Make a new customer link') : t('Customer’s copy')
        }
        subtitle={t(
          'A QR code and a link to the PDFs that the customer signed',
        )}
        onPress={showLink}
      />
      <AppText variant="label">{listEvents(copy).join('\n')}</AppText>
      {copy.link && isAdmin(user) && (
        <LinkButton
          icon="link-off"
          label={t('Revoke link')}
          color={colors.danger}
          onPress={() => setShown('revoke')}
        />
      )}
      {shown === 'link' && copy.link && (
        <Sheet visible title={t('Customer’s copy')} onClose={close}>
          <CustomerLink job={job} copy={copy} />
        </Sheet>
      )}
      <ConfirmDialog
        danger
        visible={shown === 'revoke'}
        title={t('Revoke the customer’s link?')}
        message={t(
          'It stops working for everyone once this device has synced. PDFs that were already saved cannot be taken back.',
        )}
        confirmLabel={t('Revoke')}
        onConfirm={() => revokeCustomerLinks(workspace, job.shipment.id)}
        onClose={close}
      />
    </Card>
  );
};

export default CustomerCopyCard;
