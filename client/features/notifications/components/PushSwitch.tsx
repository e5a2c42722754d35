import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { useIsOnline } from '@/shared/connection/connectionStore';
import { useWrite } from '@/shared/hooks/useWrite';
import { disablePush, enablePush, usePushSettings } from '@/shared/push/pushSettings';
import { useServices } from '@/shared/services/appServices';

const DELIVERY_HINT = Platform.select({
  ios: 'At once while Turnwell is open; they can be late when it is not',
  android: 'Calls and schedule changes, also in the background',
  default: 'While Turnwell is open in this browser',
});

export function PushSwitch({ userId }: { userId: string }): ReactNode {
  const { push } = useServices();
  const { pushToken, isPermissionDenied } = usePushSettings();
  const isOnline = useIsOnline();
  const change = useWrite((isOn: boolean) => (isOn ? enablePush : disablePush)(push, userId));
  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Push notifications"
          subtitle={DELIVERY_HINT}
          icon="bell"
          isOn={pushToken !== null}
          isLoading={change.isPending}
          isDisabled={!isOnline}
          onChange={change.mutate}
        />
      </RowGroup>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          icon="bell-off"
          title="Notifications are blocked"
          message={`${
            push.openSettings
              ? 'Allow them for Turnwell in Settings.'
              : 'Allow them in the site settings beside the address bar, then turn this on again.'
          } You can still read them in the Notifications tab.`}
        />
      )}
      {isPermissionDenied && push.openSettings && (
        <Button label="Open settings" icon="settings" onPress={push.openSettings} />
      )}
    </>
  );
}
