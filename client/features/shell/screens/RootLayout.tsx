import type { ReactNode } from 'react';
import { ClinicGate } from '../components/ClinicGate';
import { RootStack } from './RootStack';

export function RootLayout(): ReactNode {
  return (
    <RootStack
      screenLayout={({ route, children }) =>
        route.name.startsWith('(staff)') ? <ClinicGate>{children}</ClinicGate> : children
      }
    />
  );
}
