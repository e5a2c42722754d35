import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { extractDigits, isPhoneText, MAX_SEARCH_LENGTH, type PatientMatch } from '@turnwell/domain';
import { fetchPatientPage } from '@/features/patients/services/patient.service';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { useSearchTerm } from '@/shared/hooks/useSearchTerm';
import { useMembership } from '@/shared/session/membership';

const SUGGESTION_LIMIT = 5;
const MIN_NAME_LENGTH = 2;
const MIN_DIGIT_COUNT = 4;

function isSearchable(search: string): boolean {
  if (search.length > MAX_SEARCH_LENGTH) return false;
  return isPhoneText(search)
    ? extractDigits(search).length >= MIN_DIGIT_COUNT
    : search.length >= MIN_NAME_LENGTH;
}

/** The clinic's patients that best match a partly typed name or phone. */
export function usePatientSuggestions(text: string): {
  patients: PatientMatch[];
  hasMore: boolean;
} {
  const { clinicId } = useMembership();
  const search = useSearchTerm(text);
  const isEnabled = isSearchable(text.trim()) && isSearchable(search);
  const { data } = useQuery({
    queryKey: getQueueDataKey(clinicId, 'patient-suggestions', search),
    queryFn: () => fetchPatientPage(clinicId, { search, limit: SUGGESTION_LIMIT }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const page = isEnabled ? data : undefined;
  return { patients: page?.items ?? [], hasMore: Boolean(page?.nextCursor) };
}
