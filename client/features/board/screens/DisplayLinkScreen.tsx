import type { ReactNode } from 'react';
import { QueryView, Screen } from '@/components/layout';
import { useLinkSettings } from '@/features/tickets/hooks/useLinkSettings';
import { PrivateDisplayLink } from '../components/PrivateDisplayLink';
import { PublicDisplayLink } from '../components/PublicDisplayLink';

export function DisplayLinkScreen(): ReactNode {
  const query = useLinkSettings();
  return (
    <Screen title="Waiting-room display">
      <QueryView query={query}>
        {(settings) =>
          settings.clinic.isPublic ? (
            <PublicDisplayLink {...settings} />
          ) : (
            <PrivateDisplayLink {...settings} />
          )
        }
      </QueryView>
    </Screen>
  );
}
