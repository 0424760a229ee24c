import { t } from '../domain/language';
import ConfirmDialog from './ConfirmDialog';

const DiscardDialog = props => (
  <ConfirmDialog
    danger
    title={t('Discard what you typed?')}
    cancelLabel={t('Keep editing')}
    confirmLabel={t('Discard')}
    {...props}
  />
);

export default DiscardDialog;
