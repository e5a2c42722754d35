import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout';
import {
  Button,
  Card,
  EmptyState,
  Section,
  showToast,
  Text,
  useConfirmation,
} from '@/components/ui';
import type { LinkSettings } from '@/features/tickets/hooks/useLinkSettings';
import { getClinicKey, queryClient } from '@/shared/api/queryClient';
import { useWrite } from '@/shared/hooks/useWrite';
import { fetchDisplayKey, replaceDisplayKey } from '../services/board.service';
import { LobbyLinkCard } from './LobbyLinkCard';

export function PrivateDisplayLink({ clinic, publicUrl }: LinkSettings): ReactNode {
  const queryKey = getClinicKey(clinic.id, 'display-key');
  const query = useQuery({ queryKey, queryFn: () => fetchDisplayKey(clinic.id) });
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const replacement = useWrite(async () => {
    queryClient.setQueryData(queryKey, await replaceDisplayKey(clinic.id));
    showToast('New link ready. Open it on each TV.');
  });
  const confirmReplacement = (): void =>
    requestConfirmation({
      title: 'Replace the display key?',
      message:
        'The current link stops working at once. Every TV that uses it stops showing the queue until you open the new link there.',
      confirmLabel: 'Replace key',
      isDestructive: true,
      onConfirm: replacement.mutate,
    });

  return (
    <QueryView query={query}>
      {({ displayKey }) =>
        displayKey ? (
          <>
            <LobbyLinkCard
              publicUrl={publicUrl}
              path={`/lobby/${clinic.id}?displayKey=${displayKey}`}
            />
            <Section title="Display key">
              <Card>
                <Text isSecondary>
                  Your clinic is private, so the link ends in a key. Anyone who has it can see your
                  doctors and token numbers. Replace it if it reaches the wrong person.
                </Text>
                <Button
                  label="Replace key"
                  icon="key"
                  variant="danger"
                  isWrite
                  isLoading={replacement.isPending}
                  onPress={confirmReplacement}
                />
              </Card>
            </Section>
            {confirmationSheet}
          </>
        ) : (
          <EmptyState
            icon="monitor"
            title="No display link yet"
            message="Your clinic is private. Create a link with a secret key, so that a TV can show the queue without signing in."
            action={{
              label: 'Create display link',
              isWrite: true,
              isLoading: replacement.isPending,
              onPress: replacement.mutate,
            }}
          />
        )
      }
    </QueryView>
  );
}
