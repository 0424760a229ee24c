import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Children, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, readableWidth, space } from '../theme';
import Header from './Header';
import PartBoundary from './PartBoundary';
import TrainingBanner from './TrainingBanner';
import TrainingContext from './TrainingContext';

const guard = part =>
  part && <PartBoundary subject={part}>{part}</PartBoundary>;

const Screen = ({
  scroll = true,
  scrollRef,
  wide,
  footer,
  children,
  ...header
}) => {
  const training = useContext(TrainingContext);
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const parts = Children.map(children, guard);
  const clearance = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottom,
  };
  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.screen}
    >
      {header.title !== undefined && <Header {...header} />}
      {training && <TrainingBanner />}
      <View style={[styles.fill, clearance]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {parts}
          </ScrollView>
        ) : (
          <View style={wide ? styles.fill : styles.body}>{parts}</View>
        )}
        {footer ? (
          <View style={styles.footerRule}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  body: { ...readableWidth, flex: 1 },
  content: { ...readableWidth, flexGrow: 1, padding: space.md, gap: space.sm },
  footerRule: { borderTopWidth: 1, borderTopColor: colors.hairline },
  footer: {
    ...readableWidth,
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});

export default Screen;
