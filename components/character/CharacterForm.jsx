import { CharacterBuilder } from '@/components/character/CharacterBuilder';
import { FormScreen } from '@/components/form/FormScreen';
import { BackButton } from '@/components/navigation/BackButton';
import { goBack } from '@/components/navigation/routeActions';
import { useUpdateCharacter } from '@/hooks/character/useCharacter';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { characterSchema } from '@/schemas/character';

export function CharacterForm({ character }) {
  const updateCharacter = useUpdateCharacter();
  const form = useSchemaForm(characterSchema, character);

  return (
    <FormScreen
      title="Character"
      headerLeft={<BackButton onPress={goBack} />}
      form={form}
      onSubmit={updateCharacter}
      successMessage="Character saved"
      body={<CharacterBuilder />}
    />
  );
}
