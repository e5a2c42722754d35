import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, Screen } from '@/components/layout';
import { Avatar, ListRow, RowGroup, SearchField, type EmptyStateProps } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { getQueueDataKey } from '@/shared/api/queryClient';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useSearchTerm } from '@/shared/hooks/useSearchTerm';
import { useClinicToday, useMembership } from '@/shared/session/membership';
import { describePatient } from '../patientLabels';
import { fetchPatientPage } from '../services/patient.service';

const NO_PATIENTS: EmptyStateProps = {
  icon: 'users',
  title: 'No patients yet',
  message: 'Patients appear here once they are booked on a schedule.',
};

const NO_MATCH: EmptyStateProps = {
  icon: 'search',
  title: 'No patient found',
  message: 'Try part of the name, or the last 4 digits of the phone number.',
};

export function PatientsScreen(): ReactNode {
  const { clinicId, clinicName, role } = useMembership();
  const today = useClinicToday();
  const [text, setText] = useState('');
  const search = useSearchTerm(text);
  const query = usePagedQuery({
    queryKey: getQueueDataKey(clinicId, 'patients', search),
    fetchPage: (cursor) => fetchPatientPage(clinicId, { search, cursor }),
    keepsPreviousData: true,
  });

  return (
    <Screen
      title="Patients"
      subtitle={role === 'doctor' ? 'Your own patients' : clinicName}
      isFixed
    >
      <View style={styles.search}>
        <SearchField label="Name or phone" value={text} onChangeText={setText} />
      </View>
      <PagedList
        key={search}
        query={query}
        emptyState={search ? NO_MATCH : NO_PATIENTS}
        renderItem={(patient) => (
          <RowGroup>
            <ListRow
              title={patient.name}
              subtitle={describePatient(patient, today)}
              leading={<Avatar name={patient.name} />}
              onPress={() => router.push(`/patients/${patient.id}`)}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
