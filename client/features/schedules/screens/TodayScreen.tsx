import { formatDate } from '@turnwell/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryView, Screen } from '@/components/layout';
import { Column, Row, SearchField, Text, useIsWide } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { BookingSearchResults } from '@/features/appointments/components/BookingSearchResults';
import { useClinicToday, useMembership } from '@/shared/session/membership';
import { DateStrip, listStripDates } from '../components/DateStrip';
import { DoctorFilter } from '../components/DoctorFilter';
import { NoSchedules } from '../components/NoSchedules';
import { ScheduleCard } from '../components/ScheduleCard';
import { SchedulePane } from '../components/SchedulePane';
import { useSchedulesOfDate } from '../hooks/useSchedules';
import { useSelectedSchedule } from '../hooks/useSelectedSchedule';
import { formatScheduleTime } from '../scheduleLabels';

export function TodayScreen(): ReactNode {
  const { clinicName } = useMembership();
  const isWide = useIsWide();
  const today = useClinicToday();
  const params = useLocalSearchParams<{ date?: string }>();
  const date = listStripDates(today).find((stripDate) => stripDate === params.date) ?? today;
  // Today is stored as no date, so that a desk left open follows midnight.
  const selectDate = useCallback(
    (selected: string) => router.setParams({ date: selected === today ? undefined : selected }),
    [today],
  );
  const [doctorId, setDoctorId] = useState<string | null>(null);
  const [searchText, setSearchText] = useState('');

  const { data, error, refetch } = useSchedulesOfDate(date);
  const schedules = data?.filter((schedule) => !doctorId || schedule.doctorId === doctorId);
  const [selectedSchedule, selectSchedule] = useSelectedSchedule(schedules);
  const openSchedule = (id: string): void =>
    isWide ? selectSchedule(id) : router.push(`/schedules/${id}`);

  return (
    <Screen
      title={date === today ? 'Today' : formatDate(date)}
      subtitle={clinicName}
      isTab
      isFixed
      isWide={isWide}
    >
      <Row gap="none" align="stretch" isFlexible>
        <Column style={styles.listPane}>
          <Column style={styles.inset}>
            <SearchField
              label="Search token, name or phone"
              value={searchText}
              onChangeText={setSearchText}
            />
          </Column>
          {searchText.trim() ? (
            <BookingSearchResults date={date} searchText={searchText} />
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.inset, styles.scheduleList]}
            >
              <DateStrip today={today} selectedDate={date} onSelect={selectDate} />
              <DoctorFilter doctorId={doctorId} onChange={setDoctorId} />
              <QueryView query={{ data: schedules, error, refetch }}>
                {(items) =>
                  items.length === 0 ? (
                    <NoSchedules date={date} />
                  ) : (
                    items.map((schedule) => (
                      <ScheduleCard
                        key={schedule.id}
                        schedule={schedule}
                        isSelected={isWide && schedule === selectedSchedule}
                        onPress={() => openSchedule(schedule.id)}
                      />
                    ))
                  )
                }
              </QueryView>
            </ScrollView>
          )}
        </Column>
        {isWide && (
          <Column style={styles.detailPane}>
            {selectedSchedule && (
              <>
                <Column gap="none" style={styles.inset}>
                  <Text role="heading" aria-level={2} variant="heading">
                    {selectedSchedule.doctorName}
                  </Text>
                  <Text variant="small" isSecondary>
                    {formatScheduleTime(selectedSchedule)}
                  </Text>
                </Column>
                <SchedulePane key={selectedSchedule.id} scheduleId={selectedSchedule.id} />
              </>
            )}
          </Column>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listPane: { flex: 4 },
  detailPane: { flex: 5 },
  inset: { paddingHorizontal: spacing.md },
  scheduleList: { gap: spacing.sm, paddingBottom: spacing.md },
});
