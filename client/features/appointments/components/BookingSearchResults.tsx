import { formatDate, isScheduleOpen, type AppointmentMatch } from '@turnwell/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '@/components/layout';
import { spacing } from '@/constants/tokens';
import { UndoBar } from '@/features/queue/components/UndoBar';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useSearchTerm } from '@/shared/hooks/useSearchTerm';
import { useMembership } from '@/shared/session/membership';
import { searchAppointments } from '../services/appointment.service';
import { AppointmentRow } from './AppointmentRow';

function renderMatch(match: AppointmentMatch): ReactElement {
  const { schedule, patient } = match;
  const captions = [`${schedule.startTime} ${schedule.doctorName}`];
  if (patient.phone) captions.push(patient.phone);
  return (
    <AppointmentRow
      appointment={match}
      captions={captions}
      isScheduleOpen={isScheduleOpen(schedule.status)}
    />
  );
}

export function BookingSearchResults({
  date,
  searchText,
}: {
  date: string;
  searchText: string;
}): ReactNode {
  const { clinicId } = useMembership();
  const search = useSearchTerm(searchText);
  const query = usePagedQuery({
    queryKey: getQueueDataKey(clinicId, 'booking-search', date, search),
    fetchPage: (cursor) => searchAppointments(clinicId, { date, search, cursor }),
    keepsPreviousData: true,
  });
  return (
    <>
      <PagedList
        query={query}
        renderItem={renderMatch}
        emptyState={{
          icon: 'search',
          title: `No booking found on ${formatDate(date)}`,
          message: 'Try part of the name, the token, or the last 4 digits of the phone.',
        }}
      />
      <View style={styles.footer}>
        <UndoBar appointmentIds={query.data?.map(({ id }) => id)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
