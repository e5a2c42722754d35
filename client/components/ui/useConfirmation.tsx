import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** False when confirming sends nothing to the server. */
  isWrite?: boolean;
  onConfirm: () => void;
}

interface Confirmation {
  requestConfirmation: (request: ConfirmationRequest) => void;
  /** Render it inside any Sheet that is open at the same time; iOS cannot present siblings. */
  confirmationSheet: ReactNode;
}

export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const closeSheet = (): void => setRequest(null);
  const confirmRequest = (): void => {
    closeSheet();
    request?.onConfirm();
  };

  return {
    requestConfirmation: setRequest,
    confirmationSheet: request && (
      <Sheet
        title={request.title}
        onClose={closeSheet}
        footer={
          <>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              isWrite={request.isWrite ?? true}
              onPress={confirmRequest}
            />
            <Button label={request.cancelLabel ?? 'Go back'} variant="ghost" onPress={closeSheet} />
          </>
        }
      >
        <Text>{request.message}</Text>
      </Sheet>
    ),
  };
}
