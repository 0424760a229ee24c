import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, readableWidth, size, space } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';

const OPENING = { duration: 180 };

const renderHandle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const Sheet = ({ visible, title, onClose, footer, children }) => {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  const onDraggedAway = () => {
    onClose();
    // The owner may keep it open, to ask about unsaved text.
    sheet.current?.expand();
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.scrim}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
      />
      <View testID="sheet" style={styles.column}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={OPENING}
          topInset={insets.top + size.target}
          enablePanDownToClose
          enableOverDrag={false}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={renderHandle}
          onClose={onDraggedAway}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
          >
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + space.md },
              ]}
            >
              <Row spread>
                <AppText role="heading" variant="title" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </Row>
              {children}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  column: { ...readableWidth, flex: 1, pointerEvents: 'box-none' },
  handle: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  body: { backgroundColor: colors.card },
  content: { paddingHorizontal: space.md, gap: space.sm },
  title: { paddingLeft: space.xs },
  footer: { paddingTop: space.sm },
});

export default Sheet;
