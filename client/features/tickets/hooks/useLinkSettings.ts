import { useQuery } from '@tanstack/react-query';
import type { Clinic } from '@turnwell/domain';
import type { QueryResult } from '@/components/layout';
import { useClinic } from '@/features/clinics/hooks/useClinic';
import { fetchPublicSettings } from '../services/ticket.service';

export interface LinkSettings {
  clinic: Clinic;
  /** The base of every link, without a trailing slash. */
  publicUrl: string;
}

/** What a link, slip or message for patients is built from. */
export function useLinkSettings(): QueryResult<LinkSettings> {
  const clinic = useClinic();
  const settings = useQuery({ queryKey: ['public-settings'], queryFn: fetchPublicSettings });
  return {
    data: clinic.data && settings.data && { clinic: clinic.data, ...settings.data },
    error: clinic.error ?? settings.error,
    refetch: () => Promise.all([clinic.refetch(), settings.refetch()]),
  };
}
