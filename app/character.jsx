import { CharacterForm } from '@/components/character/CharacterForm';
import { FormLoader } from '@/components/form/FormLoader';
import { useCharacter } from '@/hooks/character/useCharacter';

export default function CharacterRoute() {
  const characterQuery = useCharacter();
  return (
    <FormLoader queries={[characterQuery]}>
      {(character) => <CharacterForm character={character} />}
    </FormLoader>
  );
}
