import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactNode } from 'react';

import type { Services } from '@/src/services/services';

import { ServicesContext } from './ServicesContext';

/** Starts the app with the entry point's `services`, inside the entry point's `Container`. */
export function registerApp(services: Services, Container: ComponentType<PropsWithChildren> = Fragment): void {
  registerRootComponent(function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <Container>
          <ExpoRoot context={require.context('../../app')} />
        </Container>
      </ServicesContext>
    );
  });
}
