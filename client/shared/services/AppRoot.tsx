import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { ServicesContext, type AppServices } from './appServices';

const routeContext = require.context('../../app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
