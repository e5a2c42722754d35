import type { ComponentProps, ReactNode } from 'react';
import { MAX_HEADING_SCALE } from '@/constants/tokens';
import { Column } from './Stack';
import { Text } from './Text';

interface TitleBlockProps extends ComponentProps<typeof Text> {
  title: string;
  subtitle?: string;
}

/** The heading of a screen or sheet. Text props apply to the title. */
export function TitleBlock({ title, subtitle, ...titleProps }: TitleBlockProps): ReactNode {
  return (
    <Column gap="none" isFlexible>
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_HEADING_SCALE}
        {...titleProps}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="small"
          isSecondary
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
        >
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
