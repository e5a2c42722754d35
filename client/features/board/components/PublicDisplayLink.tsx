import type { ReactNode } from 'react';
import { Button, Card, Section, Text } from '@/components/ui';
import { QrCode } from '@/features/tickets/components/QrCode';
import type { LinkSettings } from '@/features/tickets/hooks/useLinkSettings';
import { renderPoster } from '@/features/tickets/printing/documents';
import { printHtml } from '@/features/tickets/printing/printHtml';
import { LobbyLinkCard } from './LobbyLinkCard';

export function PublicDisplayLink({ clinic, publicUrl }: LinkSettings): ReactNode {
  const path = `/lobby/${clinic.id}`;
  return (
    <>
      <LobbyLinkCard publicUrl={publicUrl} path={path} />
      <Section title="Poster">
        <Card>
          <Text isSecondary>
            Patients scan its QR code to follow the queue on their own phones.
          </Text>
          <Button
            label="Print poster"
            icon="printer"
            onPress={() => printHtml(renderPoster(clinic, publicUrl + path))}
          />
          <QrCode url={publicUrl + path} label="QR code of the lobby link" />
        </Card>
      </Section>
    </>
  );
}
