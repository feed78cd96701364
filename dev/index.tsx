// The browser entry point. It hands the app stand-ins for the phone's services.
import '@expo/metro-runtime';

import { requestedUrl } from './requestedUrl';

import { registerRootComponent } from 'expo';

import { registerApp } from '@/src/providers/registerApp';

import { DirectionContainer } from './DirectionContainer';
import { PreviewPanel } from './PreviewPanel';
import { loadRequestedSample } from './samples/loadRequestedSample';
import { createBrowserServices } from './services/browserServices';

/** From this width, the page shows the panel beside a phone-sized frame that loads this entry again. */
const MIN_PANEL_WINDOW_WIDTH = 900;

async function startPreview(): Promise<void> {
  await loadRequestedSample(requestedUrl);
  const start = performance.now();
  const services = await createBrowserServices();
  // The screen benchmark subtracts this: a phone does not read its whole database into memory.
  performance.measure('stand-ins', { start });
  registerApp(services, DirectionContainer);
}

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(() => <PreviewPanel frameUrl={requestedUrl.href} />);
} else {
  void startPreview();
}
