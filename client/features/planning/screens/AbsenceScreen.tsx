import { formatCount, type Doctor } from '@turnwell/domain';
import { dateRangeSchema } from '@turnwell/domain/inputs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { getVisibleData, QueryScreen, QueryView, Screen } from '@/components/layout';
import { Button, Card, Chips, DateTimeField, Field, Text } from '@/components/ui';
import { findDefaultDoctorId, toDoctorChoices } from '@/features/doctors/doctorChoices';
import { useDoctors } from '@/features/doctors/hooks/useDoctors';
import { NoDoctorScreen } from '@/features/doctors/screens/NoDoctorScreen';
import { useClinicToday } from '@/shared/session/membership';
import { AbsencePreview } from '../components/AbsencePreview';
import { AbsenceSheet } from '../components/AbsenceSheet';
import { useAbsencePreview } from '../hooks/useAbsence';

const TITLE = 'Doctor away';

function AbsenceForm({ doctors }: { doctors: Doctor[] }): ReactNode {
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
  const doctor = doctors.find(({ id }) => id === doctorId);
  const openCancellations = (): void =>
    router.replace({ pathname: '/manage/cancellations', params: { doctorId, fromDate, toDate } });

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
      {doctor && range ? (
        <QueryView query={previewQuery}>
          {(absence) => (
            <>
              <AbsencePreview absence={absence} />
              {scheduleCount === 0 && (
                <Button
                  label="Already cancelled? Tell patients"
                  variant="ghost"
                  onPress={openCancellations}
                />
              )}
              {isConfirming && (
                <AbsenceSheet
                  doctor={doctor}
                  range={range}
                  preview={absence}
                  onRecorded={openCancellations}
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
  return (
    <QueryScreen title={TITLE} query={useDoctors()}>
      {(doctors) =>
        doctors.length === 0 ? <NoDoctorScreen title={TITLE} /> : <AbsenceForm doctors={doctors} />
      }
    </QueryScreen>
  );
}
