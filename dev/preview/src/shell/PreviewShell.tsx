import './PreviewShell.css';

import { useFonts } from 'expo-font';
import type { SyntheticEvent } from 'react';

import { fontSources } from '@/theme/fonts';

import { ControlPanel } from './ControlPanel';

const initialUrl = window.location.href;

/** Mirrors the app's route in the address bar, so that a reload returns to the same screen. */
function mirrorFrameUrl(event: SyntheticEvent<HTMLIFrameElement>): void {
  const frame = event.currentTarget.contentWindow;
  frame?.navigation.addEventListener('currententrychange', () => {
    window.history.replaceState(null, '', frame.location.href);
  });
}

/** The iframe gives the app a phone-sized window, for its modals and sheets too. */
export function PreviewShell() {
  useFonts(fontSources);

  return (
    <main className="preview-shell">
      <iframe title="Cupstamp" src={initialUrl} onLoad={mirrorFrameUrl} />
      <ControlPanel />
    </main>
  );
}
