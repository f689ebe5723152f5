import { View } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { Heading } from '@/components/ui/text/Heading';

export function CalloutHeading({ hue, icon, title }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} color={hue} />
      <Heading color={hue} className="flex-1">
        {title}
      </Heading>
    </View>
  );
}

export function Callout({ hue, icon, title, children }) {
  return (
    <Card hue={hue} className="gap-2">
      <CalloutHeading hue={hue} icon={icon} title={title} />
      {children}
    </Card>
  );
}
