import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryScreen, Screen } from '@/components/layout';
import { Avatar, Button, ListRow, RowGroup } from '@/components/ui';
import { DoctorSection } from '@/features/doctors/components/DoctorSection';
import { useClinic } from '../hooks/useClinic';
import { LANGUAGE_LABELS } from '../languageLabels';

const TITLE = 'Manage clinic';

export function ManageClinicScreen(): ReactNode {
  return (
    <QueryScreen title={TITLE} query={useClinic()}>
      {({ name, area, isPublic, language }) => (
        <Screen
          title={TITLE}
          footer={
            <Button
              label="Add schedule"
              icon="plus"
              variant="main"
              onPress={() => router.push('/manage/schedules/new')}
            />
          }
        >
          <RowGroup>
            <ListRow
              title={name}
              subtitle={[area, isPublic ? 'Public' : 'Private', LANGUAGE_LABELS[language]].join(
                ' · ',
              )}
              leading={<Avatar name={name} />}
              onPress={() => router.push('/manage/clinic')}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              title="Schedules"
              subtitle="Open, edit or delete, on any date"
              icon="calendar"
              onPress={() => router.push('/manage/schedules')}
            />
            <ListRow
              title="Doctor away"
              subtitle="Move or cancel a range of days"
              icon="sun"
              onPress={() => router.push('/manage/absence')}
            />
            <ListRow
              title="Waiting-room display"
              subtitle="The TV's link and the poster"
              icon="monitor"
              onPress={() => router.push('/manage/display')}
            />
          </RowGroup>
          <DoctorSection />
        </Screen>
      )}
    </QueryScreen>
  );
}
