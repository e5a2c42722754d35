import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { Button, Column, createThemedStyles, Row, TitleBlock } from '@/components/ui';
import { sizes, spacing } from '@/constants/tokens';
import { ConnectionBanner } from './ConnectionBanner';
import { goBack } from './navigation';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab's screen: large title, no back button, and the tab bar below it. */
  isTab?: boolean;
  headerAction?: ReactNode;
  /** The main action, kept within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls itself, such as a PagedList. It gets no padding. */
  isFixed?: boolean;
  isWide?: boolean;
  children: ReactNode;
}

const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

export function Screen({
  title,
  subtitle,
  isTab,
  headerAction,
  footer,
  isFixed,
  isWide,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const column = [styles.column, isWide && styles.wideColumn];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView role="main" edges={isTab ? TAB_EDGES : undefined} style={styles.screen}>
        <Column style={[column, styles.bar]}>
          {isFocused && <ConnectionBanner />}
          <Row gap="xs" style={isTab ? styles.tabHeader : styles.stackHeader}>
            {!isTab && (
              <Button label="Back" icon="arrow-left" variant="ghost" isIconOnly onPress={goBack} />
            )}
            <TitleBlock
              title={title}
              subtitle={subtitle}
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={2}
            />
            {headerAction}
          </Row>
        </Column>
        {isFixed ? (
          <View style={[column, styles.screen]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer && <Column style={[column, styles.bar]}>{footer}</Column>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideContentWidth },
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  tabHeader: { paddingTop: spacing.xs },
  stackHeader: { marginLeft: -spacing.sm },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
}));
