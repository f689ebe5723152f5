import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { GuideCover } from '@/components/illustrations/covers/GuideCover';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useThemeColors } from '@/hooks/useThemeColors';

function VerdictBadge({ hue, icon, label }) {
  const colors = useThemeColors();
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 rounded-3xl px-4 py-1.5"
      style={{ backgroundColor: colors[hue] }}
    >
      <Icon icon={icon} color="background" size={18} strokeWidth={3} />
      <Text weight="bold" color="background" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function FaceLayout({ hue, hint, children }) {
  return (
    <Card hue={hue} className="grow gap-3 rounded-3xl px-5">
      <View className="grow items-center justify-center gap-4">{children}</View>
      <Text variant="caption" weight="semibold" color={hue} className="text-center">
        {hint}
      </Text>
    </Card>
  );
}

export function MythFace({ entry }) {
  const isCompact = useIsCompactLayout();
  return (
    <FaceLayout hue="orange" hint="Tap to see the fact">
      {!isCompact && <GuideCover guideId={entry.guideId} height={140} />}
      <VerdictBadge hue="orange" icon={X} label="Myth: not true" />
      <Text variant={isCompact ? 'heading' : 'title'} className="text-center">
        “{entry.myth}”
      </Text>
    </FaceLayout>
  );
}

export function FactFace({ entry }) {
  const isCompact = useIsCompactLayout();
  return (
    <FaceLayout hue="green" hint="Swipe for the next myth">
      <VerdictBadge hue="green" icon={Check} label="Fact" />
      <Text variant={isCompact ? 'reading' : 'heading'} weight="semibold" className="text-center">
        {entry.fact}
      </Text>
      <View className="mt-1 gap-0.5 self-stretch rounded-card bg-background p-3">
        <Text variant="caption" weight="bold" color="orange" className="text-center">
          So this is not true
        </Text>
        <Text color="muted-foreground" className="text-center line-through">
          {entry.myth}
        </Text>
      </View>
    </FaceLayout>
  );
}
