import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';

import { i18n } from '../i18n';
import { buildRestoredState, removeClosedFormSnapshots } from './formRestoration';
import { SCREENS_BY_ROLE, SIGNED_OUT_SCREENS } from './screens';
import { SessionScope } from './SessionScope';
import { useSessionStore } from '../store/sessionStore';
import { colors } from '../theme/tokens';

const Stack = createStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

function ScreenStack({ screens, ...containerProps }) {
  return (
    <NavigationContainer theme={THEME} direction={i18n.dir()} {...containerProps}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInStack({ role }) {
  const [initialState] = useState(buildRestoredState);
  return (
    <ScreenStack
      screens={SCREENS_BY_ROLE[role]}
      initialState={initialState}
      onStateChange={removeClosedFormSnapshots}
    />
  );
}

export function RootNavigator() {
  const userId = useSessionStore((state) => state.account?.id);
  const role = useSessionStore((state) => state.account?.role);
  if (!userId) return <ScreenStack screens={SIGNED_OUT_SCREENS} />;

  return (
    <SessionScope key={userId} userId={userId}>
      <SignedInStack key={role} role={role} />
    </SessionScope>
  );
}
