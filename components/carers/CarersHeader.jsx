import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { View } from 'react-native';

import { SupportLinksMenuRow } from '@/components/carers/SupportLinksMenuRow';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { MenuRow } from '@/components/ui/rows/MenuRow';

export function CarersHeader() {
  return (
    <View className="gap-2.5">
      <SceneCard
        scene="carers"
        hue="purple"
        title="You don’t need all the answers"
        message="Being easy to talk to matters most. Here is some help with the rest."
      />
      <MenuRow
        icon={MessagesSquare}
        hue="blue"
        title="Conversation starters"
        subtitle="Words to borrow"
        onPress={() => router.navigate('/carers/starters')}
      />
      <SupportLinksMenuRow />
    </View>
  );
}
