import ConfirmDialog from './ConfirmDialog';

const DiscardDialog = props => (
  <ConfirmDialog
    danger
    title="Discard what you typed?"
    cancelLabel="Keep editing"
    confirmLabel="Discard"
    {...props}
  />
);

export default DiscardDialog;
