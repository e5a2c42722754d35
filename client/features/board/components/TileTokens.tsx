import type { Board } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui';
import { radius, spacing } from '@/constants/tokens';
import { useLocale } from '@/shared/i18n/LocaleView';
import type { TileLayout } from '../boardLayout';
import { boardSizes, getTileColors } from '../boardTokens';
import { BoardText } from './BoardText';
import { TokenFigure } from './TokenFigure';

const NEXT_TOKEN_INDEXES = [0, 1, 2];
/** Digits are about 0.7 of their font size high, so a ratio above 1 still fits. */
const HEIGHT_RATIOS = { called: 1.08, next: 0.84, empty: 0.5 };
/** Height per digit width of the called token's view. It keeps the label close in a tall tile. */
const MAX_FIGURE_ASPECT_RATIO = 1.4;

interface TileTokensProps {
  board: Board;
  digitCount: number;
  layout: TileLayout;
  isHighlighted: boolean;
}

/** The called token and the next three. */
export function TileTokens({
  board,
  digitCount,
  layout: { width, scale, isStacked, isCompact },
  isHighlighted,
}: TileTokensProps): ReactNode {
  const { t } = useLocale();
  const colors = getTileColors(isHighlighted);
  const { nowServingToken, nextTokens } = board;
  const cell = { borderRadius: radius.sm * scale, backgroundColor: colors.cell };
  const cellGap = { gap: spacing.xs * scale };
  const [firstCell, ...laterCells] = NEXT_TOKEN_INDEXES.map((index) =>
    nextTokens[index] ? (
      <TokenFigure
        key={index}
        token={nextTokens[index]}
        digitCount={digitCount}
        color={colors.text}
        heightRatio={HEIGHT_RATIOS.next}
        style={cell}
      />
    ) : (
      <View key={index} style={[styles.flexible, cell]} />
    ),
  );

  return (
    <View style={[styles.flexible, !isStacked && styles.row, { gap: spacing.sm * scale }]}>
      <View role="group" aria-label={t('board.nowServing')} style={styles.nowServing}>
        <BoardText variant={isStacked ? 'strong' : 'label'} color={colors.secondary} isCentered>
          {t(isHighlighted ? 'ticket.goIn' : 'board.nowServing')}
        </BoardText>
        <TokenFigure
          token={nowServingToken}
          digitCount={digitCount}
          color={nowServingToken ? colors.token : colors.secondary}
          heightRatio={nowServingToken ? HEIGHT_RATIOS.called : HEIGHT_RATIOS.empty}
          style={{ maxHeight: (MAX_FIGURE_ASPECT_RATIO * width) / digitCount }}
        />
      </View>
      <View
        role="group"
        aria-label={t('board.next')}
        style={[
          { gap: (spacing.xs / 2) * scale },
          isStacked ? { height: boardSizes.nextRow * scale } : styles.nextColumn,
          isCompact && styles.compactNextColumn,
        ]}
      >
        <BoardText variant="label" color={colors.secondary} isCentered>
          {t('board.next')}
        </BoardText>
        {nextTokens.length === 0 ? (
          <Column isFlexible justify="center" style={cell}>
            <BoardText variant="label" color={colors.secondary} numberOfLines={3} isCentered>
              {t('board.nobodyWaiting')}
            </BoardText>
          </Column>
        ) : (
          <View style={[styles.flexible, isStacked && styles.row, cellGap]}>
            {firstCell}
            {isCompact ? (
              <View style={[styles.flexible, styles.row, cellGap]}>{laterCells}</View>
            ) : (
              laterCells
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  nowServing: { flex: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  nextColumn: { width: '26%' },
  compactNextColumn: { width: '42%' },
});
