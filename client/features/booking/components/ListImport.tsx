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

function describeListError(error: unknown): string {
  return error instanceof PatientListError
    ? error.message
    : 'The file could not be opened. Save it on this device, then try again.';
}

function PasteSheet({
  onRead,
  onClose,
}: Pick<ListImportProps, 'onRead'> & { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const readText = (): void => {
    try {
      onRead(parsePatientList(text));
      onClose();
    } catch (failure) {
      setError(describeListError(failure));
    }
  };

  return (
    <Sheet
      title="Paste list"
      subtitle="From a spreadsheet or a chat message"
      onClose={() =>
        text.trim() ? requestConfirmation({ ...DISCARD_QUESTION, onConfirm: onClose }) : onClose()
      }
      footer={<Button label="Review rows" variant="main" onPress={readText} />}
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
  const [fileError, setFileError] = useState<string | null>(null);
  const importFile = async (): Promise<void> => {
    setFileError(null);
    try {
      const bytes = await pickListFile();
      if (bytes) onRead(parsePatientFile(bytes));
    } catch (failure) {
      setFileError(describeListError(failure));
    }
  };
  const openPasteSheet = (): void => {
    setFileError(null);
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
