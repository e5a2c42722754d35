import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, Screen } from '@/components/layout';
import { SearchField, type EmptyStateProps } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import { usePagedQuery } from '@/shared/api/usePagedQuery';
import { useSearchTerm } from '@/shared/hooks/useSearchTerm';
import { ClinicCard } from '../components/ClinicCard';
import { fetchPublicClinics } from '../services/directory.service';

const NO_CLINICS: EmptyStateProps = {
  icon: 'home',
  title: 'No clinics listed yet.',
  message: 'Ask your clinic for its link, or scan the code on your token slip.',
};

const NO_MATCHES: EmptyStateProps = {
  icon: 'search',
  title: 'No clinic matches',
  message: 'Try a shorter part of its name, or its area.',
};

export function BrowseScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  const clinics = usePagedQuery({
    queryKey: ['directory', 'clinics', searchTerm],
    fetchPage: (cursor) => fetchPublicClinics(searchTerm, cursor),
    keepsPreviousData: true,
  });
  return (
    <Screen title="Browse clinics" subtitle="Find your doctor and follow the queue" isTab isFixed>
      <View style={styles.search}>
        <SearchField
          label="Search by name or area"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        // A new search starts at the top of its results.
        key={searchTerm}
        query={clinics}
        renderItem={(clinic) => <ClinicCard clinic={clinic} />}
        emptyState={searchTerm || clinics.isPlaceholderData ? NO_MATCHES : NO_CLINICS}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
