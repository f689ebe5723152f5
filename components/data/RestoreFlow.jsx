import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import { RestoreError } from '@/components/data/RestoreError';
import { RestoreInstructions } from '@/components/data/RestoreInstructions';
import { RestorePreview } from '@/components/data/RestorePreview';
import { Button } from '@/components/ui/buttons/Button';
import { usePickExportFile } from '@/hooks/data/useRestore';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const READ_ERROR_MESSAGE =
  'The file wouldn’t open. Check that it’s saved on this phone, then try again.';

export function RestoreFlow() {
  const pickExportFile = usePickExportFile();
  const [selection, setSelection] = useState(null);

  const [selectFile, isSelecting] = useAsyncAction(
    async () => {
      const nextSelection = await pickExportFile();
      if (nextSelection !== null) {
        setSelection(nextSelection);
      }
    },
    { onError: () => setSelection({ errorMessage: READ_ERROR_MESSAGE }) },
  );

  const idleLabel = selection === null ? 'Choose a file' : 'Choose another file';
  const pickerButton = (
    <Button
      icon={FolderOpen}
      variant={selection?.exportContent ? 'secondary' : 'primary'}
      label={isSelecting ? 'Opening…' : idleLabel}
      isBusy={isSelecting}
      onPress={selectFile}
    />
  );

  if (selection === null) {
    return <RestoreInstructions pickerButton={pickerButton} />;
  }
  if (selection.errorMessage) {
    return <RestoreError message={selection.errorMessage} pickerButton={pickerButton} />;
  }
  return <RestorePreview exportContent={selection.exportContent} pickerButton={pickerButton} />;
}
