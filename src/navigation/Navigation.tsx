import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactNode} from 'react';
import {useReducedMotion} from '../components';
import {selectRole} from '../core';
import {useAppSelector} from '../hooks';
import {ArenaRemoteContainer} from '../screens/ArenaRemote/ArenaRemoteContainer';
import {ControllerContainer} from '../screens/Controller/ControllerContainer';
import {DisplayContainer} from '../screens/Display/DisplayContainer';
import {EnterCodeContainer} from '../screens/EnterCode/EnterCodeContainer';
import {FormatEditorContainer} from '../screens/FormatEditor/FormatEditorContainer';
import {InterruptedDraftsContext} from '../screens/FormatEditor/useInterruptedDraft';
import {FormatPickerContainer} from '../screens/FormatPicker/FormatPickerContainer';
import {HomeContainer} from '../screens/Home/HomeContainer';
import {PairContainer} from '../screens/Pair/PairContainer';
import {Routes} from '../screens/routes';
import type {RouteParams} from '../screens/routes';
import {ScanQrContainer} from '../screens/ScanQr/ScanQrContainer';
import {SettingsContainer} from '../screens/Settings/SettingsContainer';
import {colors} from '../theme';
import type {FormatDraft} from '../timer';
import {CoveringScreenLayout} from './CoveringScreenLayout';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: colors.background},
};

function renderCoveringScreen({children}: {children: ReactNode}) {
  return <CoveringScreenLayout>{children}</CoveringScreenLayout>;
}

/** The open role selects the root screen, so going back never leaves a timer. */
export function Navigation() {
  const role = useAppSelector(selectRole);
  const animation = useReducedMotion() ? 'none' : 'default';
  const [interruptedDrafts] = useState(() => new Map<string, FormatDraft>());

  return (
    <InterruptedDraftsContext value={interruptedDrafts}>
      <NavigationContainer theme={THEME} documentTitle={{enabled: false}}>
        <Stack.Navigator screenOptions={{headerShown: false, animation}}>
          {role === null && (
            <Stack.Group>
              <Stack.Screen name={Routes.HOME} component={HomeContainer} />
              <Stack.Screen
                name={Routes.SETTINGS}
                component={SettingsContainer}
              />
            </Stack.Group>
          )}
          {(role === 'simple' || role === 'display') && (
            <Stack.Screen
              name={Routes.DISPLAY}
              component={DisplayContainer}
              options={{autoHideHomeIndicator: true, navigationBarHidden: true}}
            />
          )}
          {role === 'controller' && (
            <Stack.Screen
              name={Routes.CONTROLLER}
              component={ControllerContainer}
            />
          )}
          {role === 'arena_remote' && (
            <Stack.Screen
              name={Routes.ARENA_REMOTE}
              component={ArenaRemoteContainer}
            />
          )}
          {/* The key removes these screens from the stack when the role changes. */}
          <Stack.Group
            navigationKey={role ?? 'none'}
            screenLayout={renderCoveringScreen}>
            <Stack.Screen
              name={Routes.FORMAT_PICKER}
              component={FormatPickerContainer}
            />
            <Stack.Screen
              name={Routes.FORMAT_EDITOR}
              component={FormatEditorContainer}
            />
            <Stack.Screen name={Routes.PAIR} component={PairContainer} />
            <Stack.Screen name={Routes.SCAN_QR} component={ScanQrContainer} />
            <Stack.Screen
              name={Routes.ENTER_CODE}
              component={EnterCodeContainer}
            />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </InterruptedDraftsContext>
  );
}
