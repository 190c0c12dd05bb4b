import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountProvider } from '@/auth/AccountProvider';
import { useMe } from '@/auth/useAccount';

/** Forms slide up as ordinary stack screens: a native modal would cover the toast and the menu. */
const FORM_ROUTES = [
  'cafes/new',
  'cafes/[cafeId]/log-visit',
  'cafes/[cafeId]/note',
  'visits/[visitId]/edit',
  'import/city',
  'import/rows/[rowNumber]',
  'report',
  'settings/edit-profile',
  'share',
];

/** Puts the tabs under a deep-linked screen. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AccountProvider>
      <AppStack />
    </AccountProvider>
  );
}

function AppStack() {
  const { isModerator } = useMe();
  const isMotionReduced = useReducedMotion();
  const formOptions = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        animationDuration: 250,
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="visits/[visitId]/stamp" options={{ animation: 'fade' }} />
      {FORM_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={formOptions} />
      ))}
      <Stack.Protected guard={isModerator}>
        <Stack.Screen name="reports" />
        <Stack.Screen name="cafes/[cafeId]/correct" options={formOptions} />
      </Stack.Protected>
    </Stack>
  );
}
