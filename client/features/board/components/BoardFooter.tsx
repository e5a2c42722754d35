import type { Lobby } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Touchable } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import { describeLastUpdate } from '../boardText';
import { boardTones } from '../boardTokens';
import type { BoardPage } from '../hooks/useBoardPage';
import type { Sound } from '../sound/useSound';
import { BoardText } from './BoardText';

interface BoardFooterProps {
  lobby: Lobby;
  page: BoardPage;
  sound: Sound;
  isReconnecting: boolean;
}

export function BoardFooter({ lobby, page, sound, isReconnecting }: BoardFooterProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row gap="xs" justify="space-evenly" isWrapping>
      {isReconnecting && (
        <BoardText
          role="status"
          variant="note"
          color={brandColors.deepNavy}
          numberOfLines={2}
          style={styles.warning}
        >
          {t('connection.reconnecting')} {describeLastUpdate(lobby)}
        </BoardText>
      )}
      <BoardText variant="note" color={brandColors.onNavySecondary} numberOfLines={2} isCentered>
        {t('board.orderNote')}
      </BoardText>
      {page.pageCount > 1 && (
        <BoardText variant="note">
          {t('board.page', { page: page.pageIndex + 1, total: page.pageCount })}
        </BoardText>
      )}
      {sound.isBlocked && (
        <Touchable onPress={() => sound.setIsOn(true)} style={styles.soundPrompt}>
          <BoardText variant="heading" color={brandColors.deepNavy}>
            {t('board.unlockSound')}
          </BoardText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  soundPrompt: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: brandColors.coral,
  },
  warning: {
    marginTop: spacing.none,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.sm,
    backgroundColor: boardTones.warning.text,
    fontWeight: '700',
  },
});
