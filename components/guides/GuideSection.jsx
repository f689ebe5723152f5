import * as Accordion from '@rn-primitives/accordion';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';

import { Diagram } from '@/components/illustrations/diagrams/Diagram';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { BulletList } from '@/components/ui/text/BulletList';
import { Heading } from '@/components/ui/text/Heading';
import { Paragraphs } from '@/components/ui/text/Paragraphs';

// The trigger is a sibling of the heading, because a native button hides the roles of its children.
function SectionHeader({ heading }) {
  const { isExpanded } = Accordion.useItemContext();
  return (
    <View className="py-3 pl-4 pr-12">
      <Heading variant="reading">{heading}</Heading>
      <Accordion.Trigger asChild>
        <Touchable aria-label={heading} className="absolute inset-0 items-end justify-center pr-4">
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </Touchable>
      </Accordion.Trigger>
    </View>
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
