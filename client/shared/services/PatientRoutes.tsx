import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const routeContext = require.context('../../patient-app');

export function PatientRoutes(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
