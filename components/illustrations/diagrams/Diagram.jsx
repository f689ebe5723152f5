import { View } from 'react-native';

import { BloodColorsDiagram } from '@/components/illustrations/diagrams/BloodColorsDiagram';
import { CycleDiagram } from '@/components/illustrations/diagrams/CycleDiagram';
import { PadStepsDiagram } from '@/components/illustrations/diagrams/PadStepsDiagram';
import { ProductComparisonDiagram } from '@/components/illustrations/diagrams/ProductComparisonDiagram';
import { PubertyTimelineDiagram } from '@/components/illustrations/diagrams/PubertyTimelineDiagram';
import { SchoolKitDiagram } from '@/components/illustrations/diagrams/SchoolKitDiagram';
import { Text } from '@/components/ui/text/Text';
import diagrams from '@/content/diagrams.json';

const DIAGRAM_COMPONENTS = {
  'pad-steps': PadStepsDiagram,
  'product-comparison': ProductComparisonDiagram,
  cycle: CycleDiagram,
  'period-blood-colours': BloodColorsDiagram,
  'puberty-timeline': PubertyTimelineDiagram,
  'school-kit': SchoolKitDiagram,
};

/** Titled teaching diagram. A screen reader announces the panel as one image. */
export function Diagram({ diagramId }) {
  const { title, textAlternative, items } = diagrams.find((diagram) => diagram.id === diagramId);
  const DiagramComponent = DIAGRAM_COMPONENTS[diagramId];

  return (
    <View className="gap-2">
      <Text weight="semibold">{title}</Text>
      <View
        accessible
        role="img"
        aria-label={textAlternative}
        className="-mx-2 -mb-2 rounded-xl bg-background p-3"
      >
        <DiagramComponent items={items} />
      </View>
    </View>
  );
}
