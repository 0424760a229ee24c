import ConfirmDialog from './ConfirmDialog';
import { useTranslator } from './language';

const DiscardDialog = props => {
  const t = useTranslator();
  return (
    <ConfirmDialog
      danger
      title={t('Discard what you typed?')}
      cancelLabel={t('Keep editing')}
      confirmLabel={t('Discard')}
      {...props}
    />
  );
};

export default DiscardDialog;
