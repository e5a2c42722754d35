import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button, Column } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { radius } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import { describeFailure } from '../boardText';
import type { LiveQuery } from '../hooks/useLiveQuery';
import { BoardFrame } from './BoardFrame';
import { BoardMessage } from './BoardMessage';

/** The board while it has no data: loading, unreachable or refused. */
export function BoardFallback({ query }: { query: LiveQuery<unknown> }): ReactNode {
  const { t } = useLocale();
  const failure = describeFailure(query, 'board', t);
  return (
    <BoardFrame>
      {failure ? (
        <BoardMessage {...failure}>
          <Button
            label={t('connection.retry')}
            icon="refresh-cw"
            variant="onNavy"
            onPress={query.refetch}
          />
        </BoardMessage>
      ) : (
        <Column isFlexible justify="center" style={styles.skeleton}>
          <ActivityIndicator
            aria-label={t('connection.loading')}
            size="large"
            color={brandColors.onNavySecondary}
          />
        </Column>
      )}
    </BoardFrame>
  );
}

const styles = StyleSheet.create({
  skeleton: { borderRadius: radius.lg, backgroundColor: brandColors.navy },
});
