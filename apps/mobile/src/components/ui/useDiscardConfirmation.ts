import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDevice } from '@/device';

interface DiscardOptions {
  title?: string;
  message?: string;
  onDiscard?: () => void;
}

/**
 * While `hasEdits`, asks before the screen closes by a button, a swipe or Android's back action.
 * Call the returned `skipConfirmation` after saving, before navigating away.
 */
export function useDiscardConfirmation(
  hasEdits: boolean,
  {
    title = 'Discard your changes?',
    message = 'What you entered here will be lost.',
    onDiscard,
  }: DiscardOptions = {},
): { skipConfirmation: () => void } {
  const navigation = useNavigation();
  const { confirm } = useDevice();
  const isSkippedRef = useRef(false);

  async function confirmNavigation(action: NavigationAction) {
    if (!isSkippedRef.current) {
      const isConfirmed = await confirm({
        title,
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(action);
  }

  usePreventRemove(hasEdits, ({ data }) => void confirmNavigation(data.action));

  return {
    skipConfirmation: () => {
      isSkippedRef.current = true;
    },
  };
}
