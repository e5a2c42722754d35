import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, EmptyState } from '@/components/ui';
import { useServices } from '../services/appServices';

/** The root error boundary's fallback. It shows no error text, which can quote patient data. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const styles = useStyles();
  const { crashReporter } = useServices();
  useEffect(() => crashReporter?.reportError(error), [crashReporter, error]);
  return (
    <SafeAreaView role="alert" style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-triangle"
          title="Something went wrong"
          message="Everything that was saved is safe. Reload Turnwell to carry on."
          action={{ label: 'Reload', icon: 'refresh-cw', onPress: reloadAppAsync }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
