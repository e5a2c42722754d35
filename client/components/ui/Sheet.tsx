import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadows, sizes, spacing } from '@/constants/tokens';
import { Button } from './Button';
import { useOpenerFocus } from './keyboardFocus';
import { SheetPanel, SheetRoot } from './SheetMotion';
import { Column } from './Stack';
import { TitleBlock } from './TitleBlock';
import { createThemedStyles, useIsWide } from './theme';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

const ParentSheetContext = createContext<((isCovered: boolean) => void) | null>(null);

/** A bottom sheet, or a dialog in a wide window. It is open while it is rendered. */
export function Sheet({ title, subtitle, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = use(ParentSheetContext);
  useOpenerFocus();
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  const header = (
    <View style={styles.header}>
      <TitleBlock title={title} subtitle={subtitle} aria-level={2} />
      <Button label="Close" icon="x" variant="ghost" isIconOnly onPress={onClose} />
    </View>
  );

  return (
    <Modal
      aria-label={title}
      aria-hidden={isCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <SheetRoot style={styles.root}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.frame,
            isWide && styles.wideFrame,
            { paddingTop: insets.top + spacing.md },
          ]}
        >
          <SheetPanel
            header={header}
            onClose={onClose}
            style={[styles.panel, isWide ? styles.widePanel : { paddingBottom: insets.bottom }]}
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <ParentSheetContext value={setIsCovered}>{children}</ParentSheetContext>
            </ScrollView>
            {footer && <Column style={styles.footer}>{footer}</Column>}
          </SheetPanel>
        </KeyboardAvoidingView>
      </SheetRoot>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.overlay },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  widePanel: { borderRadius: radius.xl, marginBottom: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
  footer: { padding: spacing.md, paddingTop: spacing.xs },
}));
