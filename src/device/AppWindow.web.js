import { Modal } from 'react-native';

const AppWindow = ({ label, onClose, children }) => (
  <Modal
    visible
    transparent
    aria-label={label}
    // The browser drops its own role while another window is over this one.
    accessibilityRole="dialog"
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);

export default AppWindow;
