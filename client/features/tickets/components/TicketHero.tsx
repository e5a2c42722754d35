import { formatWindow, isScheduleOpen, type Ticket } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, HeroCard, Row, Text } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { MAX_HEADING_SCALE } from '@/constants/tokens';
import { describeStatus } from '@/features/board/boardText';
import { SCHEDULE_STATUS_BADGES } from '@/features/schedules/scheduleLabels';
import { formatLocalizedDate, formatRoom } from '@/shared/i18n/format';
import { useLocale } from '@/shared/i18n/LocaleView';

export function TicketHero({ ticket: { token, board } }: { ticket: Ticket }): ReactNode {
  const { t, language } = useLocale();
  const { schedule } = board;
  return (
    <HeroCard
      label={t('ticket.yourToken')}
      note={schedule ? formatLocalizedDate(schedule.date, language) : undefined}
    >
      <Row justify="space-between" isWrapping>
        <Text variant="hero" color={brandColors.onNavy} allowFontScaling={false}>
          {token}
        </Text>
        {schedule && isScheduleOpen(schedule.status) && (
          <Column role="group" aria-label={t('board.nowServing')} gap="none" align="flex-end">
            <Text variant="small" color={brandColors.onNavySecondary}>
              {t('board.nowServing')}
            </Text>
            <Text
              variant="title"
              color={brandColors.coral}
              maxFontSizeMultiplier={MAX_HEADING_SCALE}
            >
              {board.nowServingToken ?? '–'}
            </Text>
          </Column>
        )}
      </Row>
      <Row>
        <Text
          variant="heading"
          color={brandColors.onNavy}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
        >
          {board.doctorName}
        </Text>
      </Row>
      {schedule && (
        <Row justify="space-between" isWrapping>
          <Row gap="md" isWrapping style={styles.details}>
            {board.room ? (
              <Text variant="smallStrong" color={brandColors.onNavy}>
                {formatRoom(board.room, language)}
              </Text>
            ) : null}
            <Text variant="small" color={brandColors.onNavySecondary}>
              {formatWindow(schedule)}
            </Text>
          </Row>
          <Badge
            label={describeStatus(schedule, board).label}
            tone={SCHEDULE_STATUS_BADGES[schedule.status].tone}
          />
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
