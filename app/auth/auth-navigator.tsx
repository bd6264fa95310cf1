import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ThemedContainer } from '@/app/navigation/themed-container';
import { useSessionStatus } from '@/src/hooks/useAuth';
import type { AuthParams } from './auth-screens';
import { SetPasswordScreen } from './set-password';
import { SignInScreen } from './sign-in';
import { WelcomeScreen } from './welcome';

const Stack = createNativeStackNavigator<AuthParams>();

const LINKING = {
  prefixes: ['tallykin://'],
  config: {
    initialRouteName: 'Welcome',
    screens: { Welcome: '', SignIn: 'sign-in', CreateAccount: 'create-account', ResetPassword: 'reset-password' },
  },
};
const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

export function AuthNavigator({ hasInvitation }: { hasInvitation: boolean }): ReactNode {
  const { wasExpired } = useSessionStatus();
  return (
    <ThemedContainer linking={LINKING} initialState={wasExpired ? SIGN_IN_STATE : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome">
          {(props) => <WelcomeScreen {...props} hasInvitation={hasInvitation} />}
        </Stack.Screen>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={SetPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={SetPasswordScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}
