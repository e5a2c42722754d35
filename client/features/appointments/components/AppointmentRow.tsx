import { isAppointmentOpen, MINUTE_MS, type Appointment } from '@turnwell/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Column,
  createThemedStyles,
  Row,
  Text,
  Touchable,
  useColors,
  useIsNarrow,
} from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/tokens';
import { useNow } from '@/shared/hooks/useNow';
import { useWrite } from '@/shared/hooks/useWrite';
import { getAppointmentBadge, PRIORITY_BADGES } from '../appointmentLabels';
import { changeAppointmentStatus } from '../services/appointment.service';

interface AppointmentRowProps {
  appointment: Appointment;
  isScheduleOpen: boolean;
  /** Lines below the name that tell search results apart. */
  captions?: string[];
  action?: ReactNode;
}

const LONG_WAIT_MINUTES = 60;

function WaitTime({ arrivedAt }: { arrivedAt: string }): ReactNode {
  const minutes = Math.max(0, Math.floor((useNow() - Date.parse(arrivedAt)) / MINUTE_MS));
  if (minutes > LONG_WAIT_MINUTES)
    return <Badge label={`Long wait ${minutes} min`} tone="danger" icon="clock" />;
  return (
    <Text variant="caption" isSecondary>
      {minutes} min
    </Text>
  );
}

function ArrivedButton({ appointment }: { appointment: Appointment }): ReactNode {
  const arrival = useWrite(() => changeAppointmentStatus(appointment, 'arrived'));
  return (
    <Button
      label="Arrived"
      accessibilityLabel={`Arrived: ${appointment.patient.name}`}
      icon="check"
      isCompact
      isWrite
      ignoresDoubleTap
      isLoading={arrival.isPending}
      onPress={arrival.mutate}
    />
  );
}

export const AppointmentRow = memo(function AppointmentRow({
  appointment,
  isScheduleOpen,
  captions,
  action,
}: AppointmentRowProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const lineCount = isNarrow ? 2 : 1;
  const { id, token, patient, status, priority, arrivedAt } = appointment;
  const isServed = status === 'in_consultation';
  return (
    <View
      role="group"
      aria-label={`Token ${token}`}
      style={[styles.card, isNarrow ? styles.stacked : styles.inline]}
    >
      <Touchable
        style={[styles.link, !isNarrow && styles.inlineLink]}
        onPress={() => router.push(`/appointments/${id}`)}
      >
        <View style={[styles.tokenDisc, isServed && styles.servedDisc]}>
          <Text
            variant="strong"
            color={isServed ? colors.onAccent : undefined}
            isSecondary={!isAppointmentOpen(status)}
          >
            {token}
          </Text>
        </View>
        <Column gap="none" isFlexible>
          <Text variant="strong" numberOfLines={lineCount} isSecondary={!isAppointmentOpen(status)}>
            {patient.name}
          </Text>
          {captions?.map((caption) => (
            <Text key={caption} variant="small" isSecondary numberOfLines={lineCount}>
              {caption}
            </Text>
          ))}
          <Row gap="xs" isWrapping>
            <Badge {...getAppointmentBadge(appointment)} />
            {priority !== 'normal' && <Badge {...PRIORITY_BADGES[priority]} />}
            {status === 'arrived' && arrivedAt && <WaitTime arrivedAt={arrivedAt} />}
          </Row>
        </Column>
      </Touchable>
      {/* The key stops a recycled row from inheriting another patient's pending request. */}
      {status === 'booked' && isScheduleOpen && (
        <ArrivedButton key={id} appointment={appointment} />
      )}
      {action}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inline: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  stacked: { flexDirection: 'column', gap: spacing.xs, padding: spacing.xs },
  inlineLink: { flex: 1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  tokenDisc: {
    minWidth: sizes.avatar,
    minHeight: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
  servedDisc: { backgroundColor: colors.accent },
}));
