import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { GuideCover } from '@/components/illustrations/covers/GuideCover';
import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { IconTile } from '@/components/ui/icons/IconTile';
import { RowLabel } from '@/components/ui/rows/RowLabel';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useThemeColors } from '@/hooks/useThemeColors';

const MYTH_LABEL = 'Myth: not true';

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

function FaceLayout({ hue, header, hint, children }) {
  return (
    <Card hue={hue} className="grow gap-4">
      {header}
      <View className="grow items-center justify-center gap-4 px-1">{children}</View>
      <Text aria-hidden variant="caption" weight="semibold" color={hue} className="text-center">
        {hint}
      </Text>
    </Card>
  );
}

function MythReminder({ myth }) {
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-background p-3">
      <IconTile icon={X} hue="orange" />
      <RowLabel title={MYTH_LABEL} subtitle={`“${myth}”`} color="orange" />
    </View>
  );
}

export function MythFace({ entry }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <FaceLayout hue="orange" hint="Tap to see the fact">
      {!isCompactLayout && <GuideCover guideId={entry.guideId} hue="orange" height={170} />}
      <VerdictBadge hue="orange" icon={X} label={MYTH_LABEL} />
      <Text variant={isCompactLayout ? 'heading' : 'title'} className="text-center">
        “{entry.myth}”
      </Text>
    </FaceLayout>
  );
}

export function FactFace({ entry }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <FaceLayout
      hue="green"
      header={!isCompactLayout && <MythReminder myth={entry.myth} />}
      hint="Swipe for the next myth"
    >
      <VerdictBadge hue="green" icon={Check} label="Fact" />
      <Text
        variant={isCompactLayout ? 'reading' : 'heading'}
        weight="semibold"
        className={isCompactLayout ? 'text-left' : 'text-center'}
      >
        {entry.fact}
      </Text>
    </FaceLayout>
  );
}
