import {
  parsePatientFile,
  parsePatientList,
  PatientListError,
  type PatientList,
} from '@turnwell/domain/patient-list';
import { useState, type ReactNode } from 'react';
import { DISCARD_QUESTION } from '@/components/form';
import { Button, Notice, Row, Sheet, TextField, useConfirmation } from '@/components/ui';
import { pickListFile } from '../services/listFile';

interface ListImportProps {
  isDisabled: boolean;
  onRead: (list: PatientList) => void;
}

const PASTE_LINE_COUNT = 7;

/** Reads `pastedText`, or else a file that the user picks. Resolves to the message of a failure. */
async function readList(
  onRead: ListImportProps['onRead'],
  pastedText?: string,
): Promise<string | undefined> {
  try {
    const source = pastedText ?? (await pickListFile());
    if (typeof source === 'string') onRead(parsePatientList(source));
    else if (source) onRead(parsePatientFile(source));
    return undefined;
  } catch (error) {
    return error instanceof PatientListError
      ? error.message
      : 'The file could not be opened. Save it on this device, then try again.';
  }
}

function PasteSheet({
  onRead,
  onClose,
}: Pick<ListImportProps, 'onRead'> & { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const [isReading, setIsReading] = useState(false);
  const readText = async (): Promise<void> => {
    setIsReading(true);
    const message = await readList(onRead, text);
    setIsReading(false);
    if (message) setError(message);
    else onClose();
  };

  return (
    <Sheet
      title="Paste list"
      subtitle="From a spreadsheet or a chat message"
      onClose={() =>
        text.trim() ? requestConfirmation({ ...DISCARD_QUESTION, onConfirm: onClose }) : onClose()
      }
      footer={
        <Button
          label="Review rows"
          variant="main"
          isLoading={isReading}
          onPress={() => void readText()}
        />
      }
    >
      <TextField
        label="List"
        hint="One patient on each line: a name, then any of phone, age, sex and note. Nothing is saved yet."
        error={error}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={PASTE_LINE_COUNT}
        autoFocus
      />
      {confirmationSheet}
    </Sheet>
  );
}

/** "Paste list" and "Import file". */
export function ListImport({ isDisabled, onRead }: ListImportProps): ReactNode {
  const [isPasting, setIsPasting] = useState(false);
  const [fileError, setFileError] = useState<string>();
  const importFile = async (): Promise<void> => {
    setFileError(undefined);
    setFileError(await readList(onRead));
  };
  const openPasteSheet = (): void => {
    setFileError(undefined);
    setIsPasting(true);
  };

  const buttonProps = { isCompact: true, isFlexible: true, isDisabled };
  return (
    <>
      <Row isWrapping>
        <Button label="Paste list" icon="clipboard" onPress={openPasteSheet} {...buttonProps} />
        <Button
          label="Import file"
          icon="upload"
          onPress={() => void importFile()}
          {...buttonProps}
        />
      </Row>
      {fileError && <Notice tone="danger" message={fileError} />}
      {isPasting && <PasteSheet onRead={onRead} onClose={() => setIsPasting(false)} />}
    </>
  );
}
