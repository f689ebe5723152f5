import { View } from 'react-native';

import { DiagramCell } from '@/components/illustrations/diagrams/DiagramCell';
import { PURPLE, WHITE } from '@/components/illustrations/palette';
import { Drop } from '@/components/illustrations/parts/Drop';
import { MenstrualCup } from '@/components/illustrations/parts/MenstrualCup';
import { Pad } from '@/components/illustrations/parts/Pad';
import { Pants } from '@/components/illustrations/parts/Pants';
import { Tampon } from '@/components/illustrations/parts/Tampon';
import { Card } from '@/components/ui/cards/Card';
import { Text } from '@/components/ui/text/Text';

function ProductGroup({ title, hue, children }) {
  return (
    <View className="gap-3">
      <Card hue={hue} className="p-1.5">
        <Text variant="caption" weight="semibold" color={hue} className="text-center">
          {title}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-y-3">{children}</View>
    </View>
  );
}

export function ProductComparisonDiagram({ items }) {
  const itemsById = Object.fromEntries(items.map((item) => [item.id, item]));

  return (
    <View className="gap-4">
      <ProductGroup title={itemsById.external.label} hue="purple">
        <DiagramCell item={itemsById.pad} hue="purple">
          <Pad transform="rotate(14) scale(1.1)" />
        </DiagramCell>
        <DiagramCell item={itemsById['period-pants']} hue="purple">
          <Pants color={PURPLE.base} trimColor={WHITE} />
          <Drop x={0} y={1} height={15} color={WHITE} />
        </DiagramCell>
      </ProductGroup>
      <ProductGroup title={itemsById.internal.label} hue="teal">
        <DiagramCell item={itemsById.tampon} hue="teal">
          <Tampon transform="rotate(14)" />
        </DiagramCell>
        <DiagramCell item={itemsById.cup} hue="teal">
          <MenstrualCup />
        </DiagramCell>
      </ProductGroup>
    </View>
  );
}
