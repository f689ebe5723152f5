import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Scene } from '@/components/illustrations/scenes/Scene';
import { Card } from '@/components/ui/cards/Card';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { MAX_ROUTINE_ITEM_LENGTH, ROUTINE_LABELS, ROUTINE_STYLES } from '@/constants/routines';
import { useAddRoutineItem, useRenameRoutineItem } from '@/hooks/routines/useRoutineItems';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { routineItemSchema } from '@/schemas/routineItem';

/** Renames `item`, or adds one to the routine of `kind` if it is `null`. */
export function RoutineItemForm({ kind, item }) {
  const { hue, scene } = ROUTINE_STYLES[kind];
  const addRoutineItem = useAddRoutineItem();
  const renameRoutineItem = useRenameRoutineItem();
  const form = useSchemaForm(routineItemSchema, { label: item?.label ?? '' });

  function saveItem({ label }) {
    return item
      ? renameRoutineItem({ id: item.id, label })
      : addRoutineItem({ routineId: kind, label });
  }

  return (
    <FormScreen
      title={item ? 'Rename item' : 'New item'}
      form={form}
      onSubmit={saveItem}
      successMessage="Item saved"
    >
      <TextField
        name="label"
        label="What to do"
        placeholder="Like “Drink some water”"
        maxLength={MAX_ROUTINE_ITEM_LENGTH}
        enterKeyHint="done"
      />
      <Card hue={hue} className="flex-row items-center gap-2 pl-1">
        <Scene name={scene} height={60} />
        <RowLabel
          title={`${ROUTINE_LABELS[kind]} list`}
          subtitle="Small, easy things work best. You can change them any time."
        />
      </Card>
    </FormScreen>
  );
}
