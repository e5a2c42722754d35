import { createContext, use, type ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from '@/components/ui';
import { brandColors } from '@/constants/colors';
import { boardTypography, type BoardTextVariant } from '../boardTokens';

const LINE_HEIGHT_RATIO = 1.3;
/** Truncated text is clipped to its box, and Arabic and Devanagari marks rise above the line. */
const TOP_BLEED_RATIO = 0.2;

/** The factor for the sizes in boardTokens: the screen's, or inside a tile the tile's. */
export const ScaleContext = createContext(1);

interface BoardTextProps extends TextProps {
  variant: BoardTextVariant;
  color?: string;
  isCentered?: boolean;
}

/** Text that is sized to the screen, so the system's font scale does not apply. */
export function BoardText({
  variant,
  color = brandColors.onNavy,
  style,
  ...props
}: BoardTextProps): ReactNode {
  const { fontSize: baseSize, fontWeight } = boardTypography[variant];
  const fontSize = baseSize * use(ScaleContext);
  const bleed = fontSize * TOP_BLEED_RATIO;
  return (
    <Text
      numberOfLines={1}
      {...props}
      color={color}
      allowFontScaling={false}
      style={[
        { fontSize, fontWeight, lineHeight: fontSize * LINE_HEIGHT_RATIO },
        { paddingTop: bleed, marginTop: -bleed },
        style,
      ]}
    />
  );
}
