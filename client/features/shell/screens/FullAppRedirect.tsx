import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { isPatientPage } from '@/shared/services/patientPages';

/** Leaves the patient pages' bundle by loading the requested address as a new page. */
export function FullAppRedirect(): null {
  const pathname = usePathname();
  useEffect(() => {
    if (!isPatientPage(pathname)) location.replace(pathname);
  }, [pathname]);
  return null;
}
