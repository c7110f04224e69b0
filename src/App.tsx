import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {OverlayProvider, showToast} from './components';
import {startRuntime} from './core';
import type {Runtime} from './core';
import {RuntimeContext} from './hooks';
import {Navigation} from './navigation';
import type {Services} from './services';
import {PHASE_COLORS} from './theme';

/** Null while the stored data loads. */
function useStartedRuntime(services: Services): Runtime | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => {
    const starting = startRuntime(services);
    void starting.then(setRuntime);
    return () => {
      void starting.then(started => started.stop());
    };
  }, [services]);
  return runtime;
}

function LoadedApp({runtime}: {runtime: Runtime}) {
  // A parent's effect runs after its children's, so the toast host exists by then.
  useEffect(() => runtime.subscribeToNotices(showToast), [runtime]);
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <OverlayProvider>
          <Navigation />
        </OverlayProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

export function App({services}: {services: Services}) {
  const runtime = useStartedRuntime(services);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {runtime && <LoadedApp runtime={runtime} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Continues the launch screen's colour until the first screen is ready.
  root: {flex: 1, backgroundColor: PHASE_COLORS.navy.background},
});
