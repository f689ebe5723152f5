import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/buttons/Button';
import { TextInput } from '@/components/ui/inputs/TextInput';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { useDeleteAllData } from '@/hooks/data/useDeleteAllData';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const CONFIRMATION_TEXT = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_TEXT} to confirm`;

function TypedConfirmation({ error, isDeleting, onConfirm }) {
  const [text, setText] = useState('');
  return (
    <>
      <Field label={FIELD_LABEL} error={error}>
        <TextInput
          aria-label={FIELD_LABEL}
          value={text}
          onChangeText={setText}
          weight="semibold"
          autoCapitalize="characters"
          enterKeyHint="done"
          className="min-h-[52px] rounded-card border border-muted-foreground px-3.5 py-3"
        />
      </Field>
      <Button
        variant="destructive"
        label={isDeleting ? 'Deleting…' : 'Delete everything'}
        disabled={text.trim() !== CONFIRMATION_TEXT}
        isBusy={isDeleting}
        onPress={onConfirm}
        className="mt-2"
      />
    </>
  );
}

/** On success, the route that renders this dialog unmounts, so `onClose` means cancel only. */
export function DeleteAllDialog({ onClose }) {
  const deleteAllData = useDeleteAllData();
  const [error, setError] = useState(null);

  const [confirmDeletion, isDeleting] = useAsyncAction(
    async () => {
      Keyboard.dismiss();
      setError(null);
      await deleteAllData();
    },
    { onError: () => setError({ message: 'Couldn’t delete, try again' }) },
  );

  function cancelDeletion() {
    if (!isDeleting) {
      onClose();
    }
  }

  return (
    <Dialog
      title="Delete all your data?"
      description="Everything you saved in Alcove will be gone, and you can’t undo it. Files you exported stay where you put them."
      onClose={cancelDeletion}
    >
      <TypedConfirmation error={error} isDeleting={isDeleting} onConfirm={confirmDeletion} />
      <Button variant="secondary" label="Cancel" disabled={isDeleting} onPress={cancelDeletion} />
    </Dialog>
  );
}
