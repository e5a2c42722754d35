import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, EmptyState, Skeleton } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { describeFailure } from '@/features/board/boardText';
import type { LiveQuery } from '@/features/board/hooks/useLiveQuery';
import { LocaleView, useLocale } from '@/shared/i18n/LocaleView';
import { TicketView } from '../components/TicketView';
import { useTicket } from '../hooks/useTicket';

function TicketFallback({ query }: { query: LiveQuery<unknown> }): ReactNode {
  const { t } = useLocale();
  const failure = describeFailure(query, 'ticket', t);
  if (!failure) return <Skeleton />;
  return (
    <EmptyState
      {...failure}
      action={{ label: t('connection.retry'), icon: 'refresh-cw', onPress: query.refetch }}
    />
  );
}

export function TicketScreen(): ReactNode {
  const styles = useStyles();
  const query = useTicket(useLocalSearchParams<{ ticketCode: string }>().ticketCode);
  return (
    <LocaleView role="main" language={query.data?.board.language} style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {query.data ? (
            <TicketView ticket={query.data} query={query} />
          ) : (
            <TicketFallback query={query} />
          )}
        </ScrollView>
      </SafeAreaView>
    </LocaleView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
}));
