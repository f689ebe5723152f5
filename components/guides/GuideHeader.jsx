import { View } from 'react-native';

import { CoverPanel } from '@/components/learn/CoverPanel';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { GUIDE_GROUP_LABELS } from '@/constants/guides';
import { estimateReadingMinutes } from '@/lib/learn/guideText';

export function GuideHeader({ guide }) {
  return (
    <View className="gap-0.5">
      <CoverPanel guideId={guide.id} coverHeight={130} className="mb-2.5 rounded-card" />
      <Heading level={1} variant="display">
        {guide.title}
      </Heading>
      <Text variant="caption" color="muted-foreground">
        {GUIDE_GROUP_LABELS[guide.group]} · {estimateReadingMinutes(guide)} min read
      </Text>
    </View>
  );
}
