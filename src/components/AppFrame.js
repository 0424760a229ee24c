import { useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from '../theme';
import { createPillRest, PillRestContext } from './pillRest';
import ToastHost from './ToastHost';

const AppFrame = ({ children }) => {
  const [pillRest] = useState(createPillRest);
  return (
    <GestureHandlerRootView style={styles.frame}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <PillRestContext value={pillRest}>{children}</PillRestContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
});

export default AppFrame;
