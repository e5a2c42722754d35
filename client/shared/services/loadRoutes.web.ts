import type { ComponentType } from 'react';
import { isPatientPage } from './patientPages';
import { PatientRoutes } from './PatientRoutes';

/**
 * A ticket or board downloads no staff screen. Everything else is one further download, so no staff
 * screen is missing when the connection drops.
 */
export function loadRoutes(onLoad: (Routes: ComponentType) => void): void {
  if (isPatientPage(location.pathname)) onLoad(PatientRoutes);
  else void import('./AppRoutes').then(({ AppRoutes }) => onLoad(AppRoutes));
}
