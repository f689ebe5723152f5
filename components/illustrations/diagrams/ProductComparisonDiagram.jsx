import { View } from 'react-native';

import { DiagramColumn } from '@/components/illustrations/diagrams/DiagramColumn';
import { PURPLE, WHITE } from '@/components/illustrations/palette';
import { Drop } from '@/components/illustrations/parts/Drop';
import { MenstrualCup } from '@/components/illustrations/parts/MenstrualCup';
import { Pad } from '@/components/illustrations/parts/Pad';
import { Pants } from '@/components/illustrations/parts/Pants';
import { Tampon } from '@/components/illustrations/parts/Tampon';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';

function ProductGroup({ title, hue, children }) {
  const colors = useThemeColors();

  return (
    <View className="gap-3">
      <View
        className="rounded-lg px-2 py-1.5"
        style={{ backgroundColor: colors[`${hue}-surface`] }}
      >
        <Text variant="caption" weight="semibold" color={hue} className="text-center">
          {title}
        </Text>
      </View>
      <View className="flex-row">{children}</View>
    </View>
  );
}

export function ProductComparisonDiagram({ items }) {
  const itemsById = Object.fromEntries(items.map((item) => [item.id, item]));

  return (
    <View className="gap-4">
      <ProductGroup title={itemsById.external.label} hue="purple">
        <DiagramColumn item={itemsById.pad} hue="purple">
          <Pad transform="rotate(14) scale(1.1)" />
        </DiagramColumn>
        <DiagramColumn item={itemsById['period-pants']} hue="purple">
          <Pants color={PURPLE.base} trimColor={WHITE} />
          <Drop x={0} y={1} height={15} color={WHITE} />
        </DiagramColumn>
      </ProductGroup>
      <ProductGroup title={itemsById.internal.label} hue="teal">
        <DiagramColumn item={itemsById.tampon} hue="teal">
          <Tampon transform="rotate(14)" />
        </DiagramColumn>
        <DiagramColumn item={itemsById.cup} hue="teal">
          <MenstrualCup />
        </DiagramColumn>
      </ProductGroup>
    </View>
  );
}
