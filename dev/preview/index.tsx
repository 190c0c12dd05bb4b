import '@expo/metro-runtime';
import './src/preview.css';

import { registerRootComponent } from 'expo';

import { registerApp } from '@/registerApp';

import { createPreviewDevice } from './src/device/previewDevice';
import { PreviewShell } from './src/shell/PreviewShell';

const MIN_SHELL_WIDTH = 760;

// The shell loads this page again in a phone-sized iframe, which takes the second branch.
if (window.innerWidth >= MIN_SHELL_WIDTH) {
  registerRootComponent(PreviewShell);
} else {
  void createPreviewDevice().then(registerApp);
}
