import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toTimezoneOption, type TimezoneOption } from '../timezones';

/** The list is imported on demand, which keeps it out of a patient's first load. */
export function useTimezones(): UseQueryResult<TimezoneOption[]> {
  return useQuery({
    queryKey: ['timezones'],
    queryFn: async () => (await import('@vvo/tzdb')).rawTimeZones.map(toTimezoneOption),
    staleTime: Infinity,
  });
}
