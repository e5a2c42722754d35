import { formatCount, type Absence, type Doctor } from '@turnwell/domain';
import { dateRangeSchema } from '@turnwell/domain/inputs';
import { useState, type ReactNode } from 'react';
import { getVisibleData, QueryScreen, QueryView, Screen } from '@/components/layout';
import { Button, Card, Chips, DateTimeField, Field, Text } from '@/components/ui';
import { findDefaultDoctorId, toDoctorChoices } from '@/features/doctors/doctorChoices';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { NoDoctorScreen } from '@/features/doctors/screens/NoDoctorScreen';
import { useClinicToday } from '@/shared/session/membership';
import { AbsencePreview } from '../components/AbsencePreview';
import { AbsenceSheet } from '../components/AbsenceSheet';
import { useAbsencePreview } from '../hooks/useAbsencePreview';
import { AbsenceOutcomeScreen } from './AbsenceOutcomeScreen';

const TITLE = 'Doctor away';

interface AbsenceFormProps {
  doctors: Doctor[];
  onRecorded: (absence: Absence) => void;
}

function AbsenceForm({ doctors, onRecorded }: AbsenceFormProps): ReactNode {
  const [doctorId, setDoctorId] = useState(findDefaultDoctorId(doctors));
  const [fromDate, setFromDate] = useState(useClinicToday());
  // `toDate` follows `fromDate` until the user sets it.
  const [toDate = fromDate, setToDate] = useState<string>();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: range, error } = dateRangeSchema.safeParse({ fromDate, toDate });
  const findError = (field: string): string | undefined =>
    error?.issues.find(({ path }) => path[0] === field)?.message;
  const previewQuery = useAbsencePreview(doctorId, range);
  const preview = getVisibleData(previewQuery);
  const scheduleCount = preview?.schedules.length ?? 0;

  return (
    <Screen
      title={TITLE}
      subtitle="Move patients first, then cancel the rest"
      footer={
        scheduleCount > 0 && (
          <Button
            label={`Cancel ${formatCount(scheduleCount, 'schedule')}`}
            variant="main"
            isWrite
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      <Card>
        <Field label="Doctor">
          <Chips
            label="Doctor"
            choices={toDoctorChoices(doctors)}
            value={doctorId}
            onChange={setDoctorId}
          />
        </Field>
        <DateTimeField
          label="First day away"
          mode="date"
          value={fromDate}
          error={findError('fromDate')}
          onChange={setFromDate}
        />
        <DateTimeField
          label="Last day away"
          mode="date"
          value={toDate}
          error={findError('toDate')}
          onChange={setToDate}
        />
      </Card>
      {doctorId && range ? (
        <QueryView query={previewQuery}>
          {(absence) => (
            <>
              <AbsencePreview absence={absence} />
              {isConfirming && (
                <AbsenceSheet
                  doctorId={doctorId}
                  range={range}
                  preview={absence}
                  onRecorded={onRecorded}
                  onClose={() => setIsConfirming(false)}
                />
              )}
            </>
          )}
        </QueryView>
      ) : (
        <Text isSecondary isCentered>
          Choose the doctor and the days to see who is affected.
        </Text>
      )}
    </Screen>
  );
}

export function AbsenceScreen(): ReactNode {
  const doctorsQuery = useDoctors();
  const [recordedAbsence, setRecordedAbsence] = useState<Absence>();
  if (recordedAbsence) return <AbsenceOutcomeScreen absence={recordedAbsence} />;
  return (
    <QueryScreen title={TITLE} query={doctorsQuery}>
      {(doctors) =>
        doctors.length === 0 ? (
          <NoDoctorScreen title={TITLE} />
        ) : (
          <AbsenceForm doctors={doctors} onRecorded={setRecordedAbsence} />
        )
      }
    </QueryScreen>
  );
}
