export { default as ActionMenu } from './ActionMenu';
export { default as AppFrame } from './AppFrame';
export { default as AppText } from './AppText';
export { default as CameraView } from './CameraView';
export { default as Card } from './Card';
export { default as Checkbox } from './Checkbox';
export { default as Chip } from './Chip';
export { default as ChipGroup } from './ChipGroup';
export { default as ConfirmDialog } from './ConfirmDialog';
export { default as DateField } from './DateField';
export { default as DiscardDialog } from './DiscardDialog';
export { default as Divider } from './Divider';
export { default as Dropdown } from './Dropdown';
export { default as EmptyState } from './EmptyState';
export { default as FieldNote } from './FieldNote';
export { default as Icon } from './Icon';
export { default as IconButton } from './IconButton';
export { default as LabelValue } from './LabelValue';
export { default as LinkButton } from './LinkButton';
export { default as List } from './List';
export { default as ListRow } from './ListRow';
export { default as Loading } from './Loading';
export { default as Notice } from './Notice';
export { default as Overlay } from './Overlay';
export { default as PillButton } from './PillButton';
export { default as PillFooter } from './PillFooter';
export { default as ProgressBar } from './ProgressBar';
export { default as QrCode } from './QrCode';
export { default as Row } from './Row';
export { default as Scanner } from './Scanner';
export { default as ScannerModal } from './ScannerModal';
export { default as Screen } from './Screen';
export { default as SearchField } from './SearchField';
export { default as SectionHeading } from './SectionHeading';
export { default as Sheet } from './Sheet';
export { default as SignaturePad } from './SignaturePad';
export { default as StatusChip } from './StatusChip';
export { default as Stepper } from './Stepper';
export { default as TabStrip } from './TabStrip';
export { default as TagSticker } from './TagSticker';
export { default as TextField } from './TextField';
export { default as Tile } from './Tile';
export { default as ToastHost } from './ToastHost';
export { default as Touchable } from './Touchable';
export { default as TrainingContext } from './TrainingContext';
export { default as useAction } from './useAction';
export { default as useForm } from './useForm';
export {
  errorMessage,
  hideError,
  hideToast,
  showError,
  showToast,
} from './toasts';
