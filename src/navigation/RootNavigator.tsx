import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useContext, useMemo, type ReactNode} from 'react';
import {LegalScreen} from '../components/Profile/LegalScreen';
import {AccountSetupScreen} from '../components/SignIn/AccountSetupScreen';
import {CodeScreen} from '../components/SignIn/CodeScreen';
import {SignInScreen} from '../components/SignIn/SignInScreen';
import {WelcomeScreen} from '../components/SignIn/WelcomeScreen';
import {AccountContext} from '../context/AccountContext';
import {SessionContext} from '../context/SessionContext';
import {useTheme} from '../context/ThemeContext';
import {useAccount} from '../hooks/useAccount';
import {IncomingLinkProvider, useSignInLink} from './incomingLinks';
import {MainNavigator} from './MainNavigator';
import {Stack, useScreenOptions} from './Stack';

export function RootNavigator(): ReactNode {
  const session = useContext(SessionContext);
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <IncomingLinkProvider>
        {session ? (
          <SignedInNavigator key={session.userId} />
        ) : (
          <SignInNavigator />
        )}
      </IncomingLinkProvider>
    </NavigationContainer>
  );
}

function SignInNavigator(): ReactNode {
  useSignInLink();
  return (
    <Stack.Navigator screenOptions={useScreenOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}

/** Opens the app once the account is loaded and has a name and a home city. */
function SignedInNavigator(): ReactNode {
  const screenOptions = useScreenOptions();
  const {data} = useAccount();
  const account = useMemo(() => {
    const homeCity = data?.user.homeCity;
    return homeCity && data.user.displayName !== ''
      ? {profile: {...data.user, homeCity}, cities: data.cities}
      : null;
  }, [data]);

  if (account === null) {
    return (
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="AccountSetup" component={AccountSetupScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <AccountContext value={account}>
      <MainNavigator />
    </AccountContext>
  );
}

function useNavigationTheme(): Theme {
  const {scheme, colors} = useTheme();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        background: colors.background,
        card: colors.surface,
      },
    };
  }, [scheme, colors]);
}
