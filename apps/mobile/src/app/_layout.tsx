import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useSessionStatus } from '@/auth/hooks';
import { RootProviders } from '@/components/navigation/RootProviders';
import { fontSources } from '@/theme/fonts';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <RootProviders>
      <RootStack />
    </RootProviders>
  );
}

function RootStack() {
  const status = useSessionStatus();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)/sign-in" />
        <Stack.Screen name="(auth)/verify" />
      </Stack.Protected>
    </Stack>
  );
}
