import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Row, Section, showToast, Text } from '@/components/ui';
import { ShareButton } from '@/features/tickets/components/ShareButton';

async function copyLink(url: string): Promise<void> {
  if (await setStringAsync(url)) showToast('Link copied');
  else showToast('Could not copy. Select the link and copy it instead.', 'danger');
}

export function LobbyLinkCard({ publicUrl, path }: { publicUrl: string; path: string }): ReactNode {
  const url = publicUrl + path;
  return (
    <Section title="Lobby link">
      <Card>
        <Text isSecondary>
          Open this link on the TV and make it the browser’s start page. It needs no sign-in and
          shows no patient names.
        </Text>
        <Text variant="smallStrong" selectable>
          {url}
        </Text>
        <Row isWrapping>
          <Button
            label="Open"
            icon="monitor"
            variant="primary"
            isCompact
            isFlexible
            onPress={() => router.push(path)}
          />
          <Button label="Copy" icon="copy" isCompact isFlexible onPress={() => copyLink(url)} />
          <ShareButton label="Share" text={url} isCompact isFlexible />
        </Row>
      </Card>
    </Section>
  );
}
