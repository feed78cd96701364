// The browser entry point. It hands the app stand-ins for the phone's services.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { registerApp } from '@/src/providers/registerApp';

import { DirectionContainer } from './DirectionContainer';
import { PreviewPanel } from './PreviewPanel';
import { loadRequestedSample } from './samples/loadRequestedSample';
import { createBrowserServices } from './services/browserServices';

/** From this width, the page shows the panel beside a phone-sized frame that loads this entry again. */
const MIN_PANEL_WINDOW_WIDTH = 900;

async function startPreview(): Promise<void> {
  await loadRequestedSample();
  registerApp(await createBrowserServices(), DirectionContainer);
}

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  const frameUrl = window.location.href;
  // The frame loads the requested sample. Reloading this page must not load it again.
  window.history.replaceState(null, '', '/');
  registerRootComponent(() => <PreviewPanel frameUrl={frameUrl} />);
} else {
  void startPreview();
}
