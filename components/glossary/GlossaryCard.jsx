import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Definition } from '@/components/glossary/Definition';
import { openGuide } from '@/components/navigation/routeActions';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Card } from '@/components/ui/cards/Card';
import { Icon } from '@/components/ui/icons/Icon';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { findGuide } from '@/content/guides';

export function GlossaryCard({ entry, hue }) {
  const guide = findGuide(entry.guideId);
  return (
    <Card hue={hue} className="p-0">
      <View className="gap-1 px-4 py-3.5">
        <Heading variant="heading">{entry.term}</Heading>
        <Definition entry={entry} />
      </View>
      <Touchable
        aria-label={`Read the guide: ${guide.title}`}
        onPress={() => openGuide(guide.id)}
        className="flex-row items-center gap-2 border-t border-border px-4 py-2"
      >
        <Icon icon={BookOpen} color="primary" size={18} />
        <Text variant="caption" weight="semibold" color="primary" className="flex-1">
          {guide.title}
        </Text>
        <Icon icon={ChevronRight} color="muted-foreground" size={18} />
      </Touchable>
    </Card>
  );
}
