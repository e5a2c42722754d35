import { formatCount, type PatientMatch } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Column, createThemedStyles, LiveAnnouncement, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/tokens';
import { describePatient } from '@/features/patients/patientLabels';
import { useClinicToday } from '@/shared/session/membership';

interface SuggestionListProps {
  patients: PatientMatch[];
  hasMore: boolean;
  highlightedPatient: PatientMatch | undefined;
  onSelect: (patient: PatientMatch) => void;
}

export function SuggestionList({
  patients,
  hasMore,
  highlightedPatient,
  onSelect,
}: SuggestionListProps): ReactNode {
  const styles = useStyles();
  const today = useClinicToday();
  return (
    <Column role="group" aria-label="Returning patients" gap="xs">
      <Text variant="label" isSecondary>
        Returning patients
      </Text>
      {patients.map((patient) => (
        // Outside the tab order: the list appears mid-typing, and must not catch a Tab meant for the next field.
        <Touchable
          key={patient.id}
          tabIndex={Platform.OS === 'web' ? -1 : undefined}
          onPress={() => onSelect(patient)}
          style={[styles.option, patient === highlightedPatient && styles.highlighted]}
        >
          <Text variant="strong">{patient.name}</Text>
          <Text variant="small" isSecondary>
            {describePatient(patient, today)}
          </Text>
        </Touchable>
      ))}
      {hasMore && (
        <Text variant="small" isSecondary>
          More patients match. Type more of the name or phone.
        </Text>
      )}
      <LiveAnnouncement
        message={
          highlightedPatient
            ? `${highlightedPatient.name}, ${describePatient(highlightedPatient, today)}`
            : `${formatCount(patients.length, 'returning patient')} below`
        }
      />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primaryFill },
}));
