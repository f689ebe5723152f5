import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { CharacterPortrait } from '@/components/illustrations/character/CharacterPortrait';
import { Footnote } from '@/components/ui/text/Footnote';
import { Heading } from '@/components/ui/text/Heading';

export function CharacterProfile({ character }) {
  return (
    <View className="items-center py-1">
      <CharacterPortrait character={character} width={128} />
      <Heading variant="title" className="mt-2.5 max-w-full text-center">
        {character.nickname || 'This is you'}
      </Heading>
      <View className="max-w-full">
        <Footnote icon={Lock}>Everything stays on this phone</Footnote>
      </View>
    </View>
  );
}
