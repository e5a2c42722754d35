import type { ReactNode } from 'react';
import { Row } from '@/components/ui';
import { spacing } from '@/constants/tokens';
import type { TileLayout } from '../boardLayout';
import { boardSizes, boardTypography, getTileColors } from '../boardTokens';
import { BoardText, ScaleContext } from './BoardText';

/** Mean width of a bold character, with a margin, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** The share of the full font size at which two lines fit the row. */
const TWO_LINE_RATIO = 0.5;

interface TileHeaderProps {
  doctorName: string;
  layout: TileLayout;
  isHighlighted: boolean;
}

/** A long name shrinks to fit one line, then wraps to two. */
export function TileHeader({
  doctorName,
  layout: { width, scale },
  isHighlighted,
}: TileHeaderProps): ReactNode {
  const colors = getTileColors(isHighlighted);
  const nameWidth = doctorName.length * boardTypography.name.fontSize * CHARACTER_WIDTH_RATIO;
  const fitRatio = Math.min(1, (width / scale - 2 * spacing.md) / nameWidth);
  return (
    <Row
      style={{
        height: boardSizes.nameRow * scale,
        paddingHorizontal: spacing.md * scale,
        backgroundColor: colors.cell,
      }}
    >
      <ScaleContext value={scale * Math.max(fitRatio, TWO_LINE_RATIO)}>
        <BoardText
          role="heading"
          aria-level={2}
          variant="name"
          color={colors.text}
          numberOfLines={fitRatio > TWO_LINE_RATIO ? 1 : 2}
        >
          {doctorName}
        </BoardText>
      </ScaleContext>
    </Row>
  );
}
