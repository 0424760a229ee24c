import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { t } from '../domain/language';
import Overlay from './Overlay';
import Scanner from './Scanner';
import Screen from './Screen';

const ScannerModal = ({
  visible,
  title = t('Scan'),
  onCode,
  onClose,
  ...scanner
}) => {
  if (!visible) {
    return null;
  }
  const handle = async (code, source) => {
    await onCode(code, source);
    onClose();
  };
  return (
    <Overlay label={title} onClose={onClose}>
      {/* It covers the tab bar, so it must clear the home bar itself. */}
      <BottomTabBarHeightContext.Provider value={undefined}>
        <Screen title={title} scroll={false} onBack={onClose}>
          <Scanner onCode={handle} {...scanner} />
        </Screen>
      </BottomTabBarHeightContext.Provider>
    </Overlay>
  );
};

export default ScannerModal;
