import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, useRef, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, readableWidth, size, space } from '../theme';
import AppText from './AppText';
import DiscardDialog from './DiscardDialog';
import IconButton from './IconButton';
import { useTranslator } from './language';
import Overlay from './Overlay';
import Row from './Row';
import TrainingBanner from './TrainingBanner';
import TrainingContext from './TrainingContext';
import { TypedTextContext } from './typedText';

const OPENING = { duration: 180 };
// A sheet whose animation is skipped altogether can stay shut.
const AT_ONCE = { duration: 1 };

const renderGrip = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const renderGripAndBanner = () => (
  <>
    {renderGrip()}
    <TrainingBanner />
  </>
);

// It asks before typed text is lost. An owner that knows better sets `unsaved`.
const Sheet = ({ visible, title, unsaved, onClose, footer, children }) => {
  const t = useTranslator();
  const sheet = useRef(null);
  const reducesMotion = useReducedMotion();
  const insets = useSafeAreaInsets();
  const training = useContext(TrainingContext);
  const [typedFields] = useState(() => new Set());
  const [isAsking, setAsking] = useState(false);
  if (!visible) {
    return null;
  }
  const close = () =>
    (unsaved ?? typedFields.size > 0) ? setAsking(true) : onClose();
  const onDraggedAway = () => {
    close();
    // It stays open while it asks.
    sheet.current?.expand();
  };
  return (
    <Overlay label={title} onClose={close}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.scrim}
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : close())}
      />
      <View testID="sheet" style={styles.column}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={reducesMotion ? AT_ONCE : OPENING}
          overrideReduceMotion={ReduceMotion.Never}
          topInset={insets.top + size.target}
          enablePanDownToClose
          enableOverDrag={false}
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          backgroundComponent={null}
          handleComponent={training ? renderGripAndBanner : renderGrip}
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
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton icon="close" label={t('Close')} onPress={close} />
              </Row>
              <TypedTextContext value={typedFields}>
                {children}
              </TypedTextContext>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <DiscardDialog
        visible={isAsking}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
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
  footer: { paddingTop: space.sm },
});

export default Sheet;
