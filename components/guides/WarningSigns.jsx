import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Siren from 'lucide-react-native/icons/siren';
import { View } from 'react-native';

import { openHelp } from '@/components/navigation/routeActions';
import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { BulletList } from '@/components/ui/text/BulletList';
import { IconHeading } from '@/components/ui/text/IconHeading';
import { Text } from '@/components/ui/text/Text';

function EmergencySigns({ signs }) {
  return (
    <View className="overflow-hidden rounded-card bg-destructive p-0.5">
      <View className="px-3.5 py-3">
        <IconHeading color="primary-foreground" icon={Siren} title="When it’s an emergency" />
      </View>
      <View className="gap-2 rounded-b-xl bg-background p-3.5">
        <Text variant="reading" weight="semibold">
          Get an adult and contact local emergency services now if:
        </Text>
        <BulletList items={signs} />
      </View>
    </View>
  );
}

export function WarningSigns({ guide, renderText }) {
  return (
    <>
      <Callout hue="amber" icon={MessageCircle} title="Time to talk to someone">
        <BulletList items={guide.warningSigns} renderText={renderText} />
      </Callout>
      {guide.emergencySigns && <EmergencySigns signs={guide.emergencySigns} />}
      <Button label="Get help" icon={LifeBuoy} onPress={openHelp} />
    </>
  );
}
