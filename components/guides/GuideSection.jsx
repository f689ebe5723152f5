import * as Accordion from '@rn-primitives/accordion';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';

import { Diagram } from '@/components/illustrations/diagrams/Diagram';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { BulletList } from '@/components/ui/text/BulletList';
import { Paragraphs } from '@/components/ui/text/Paragraphs';
import { Text } from '@/components/ui/text/Text';

function SectionHeader({ heading }) {
  const { isExpanded } = Accordion.useItemContext();
  return (
    <Accordion.Header role="heading" aria-level={2}>
      <Accordion.Trigger asChild>
        <Touchable className="flex-row items-center gap-3 px-4 py-3">
          <Text variant="reading" weight="semibold" className="flex-1">
            {heading}
          </Text>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </Touchable>
      </Accordion.Trigger>
    </Accordion.Header>
  );
}

/** An accordion item whose value is its heading. `renderText(text)` returns inline content. */
export function GuideSection({ section, renderText }) {
  const { heading, paragraphs, bullets, isOrdered, diagramId } = section;
  return (
    <Accordion.Item value={heading} className="rounded-card bg-card">
      <SectionHeader heading={heading} />
      <Accordion.Content>
        <View className="gap-3.5 border-t border-border p-4">
          <Paragraphs paragraphs={paragraphs} renderText={renderText} />
          {bullets && <BulletList items={bullets} isOrdered={isOrdered} renderText={renderText} />}
          {diagramId && <Diagram diagramId={diagramId} />}
        </View>
      </Accordion.Content>
    </Accordion.Item>
  );
}
