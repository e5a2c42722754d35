import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { isScheduleOpen, type Appointment } from '@turnwell/domain';
import { router } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVisibleData, QueryFallback } from '@/components/layout';
import { Button, Column, EmptyState, Row, SkipLink } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { AppointmentRow } from '@/features/appointments/components/AppointmentRow';
import { WalkInButton } from '@/features/booking/components/WalkInButton';
import { UndoBar } from '@/features/queue/components/UndoBar';
import { useScheduleDetail } from '../hooks/useSchedules';
import { ScheduleHeader } from './ScheduleHeader';

/** The list keeps its scroll offset when a row moves up the queue. */
const FIXED_SCROLL_OFFSET = { disabled: true };

function getAppointmentId({ id }: Appointment): string {
  return id;
}

/** A schedule's header, appointments and actions: a screen on a phone, and a pane beside Today. */
export function SchedulePane({ scheduleId }: { scheduleId: string }): ReactNode {
  const query = useScheduleDetail(scheduleId);
  const detail = getVisibleData(query);
  const isOpen = detail !== undefined && isScheduleOpen(detail.schedule.status);
  const footerRef = useRef<View>(null);
  const renderRow = useCallback<ListRenderItem<Appointment>>(
    ({ item }) => <AppointmentRow appointment={item} isScheduleOpen={isOpen} />,
    [isOpen],
  );
  if (!detail)
    return (
      <View style={styles.content}>
        <QueryFallback query={query} />
      </View>
    );

  return (
    <Column gap="none" isFlexible>
      <FlashList
        data={detail.appointments}
        keyExtractor={getAppointmentId}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            <ScheduleHeader detail={detail} />
            <SkipLink label="Jump past the list" targetRef={footerRef} />
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <EmptyState
            icon="user-plus"
            title="No appointments"
            message={
              isOpen
                ? 'Book a list of patients, or take one who has just walked in.'
                : 'Nobody was booked on this schedule.'
            }
          />
        }
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <View ref={footerRef} tabIndex={-1} style={styles.footer}>
        {isOpen && <UndoBar scheduleId={scheduleId} />}
        {isOpen && (
          <Row align="stretch" isWrapping>
            <Button
              label="Add appointments"
              isFlexible
              isWrite
              onPress={() => router.push(`/schedules/${scheduleId}/add`)}
            />
            <WalkInButton schedule={detail.schedule} variant="main" isFlexible />
          </Row>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  header: { paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
