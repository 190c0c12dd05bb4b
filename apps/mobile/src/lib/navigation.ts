import { router } from 'expo-router';

/** Closes the current screen. With no history, as after a deep link, it opens the first screen. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
