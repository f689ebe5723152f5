import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';

import { GuideRow } from '@/components/learn/GuideRow';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { GUIDES } from '@/content/guides';

/** Offers the first unread guide, or the quiz once every guide is read. */
export function ReadNextWidget({ readGuideIds, isFirstUse }) {
  const nextGuide = GUIDES.find((guide) => !readGuideIds.includes(guide.id));
  if (!nextGuide) {
    return (
      <MenuRow
        icon={Trophy}
        hue="amber"
        title="You’ve read every guide"
        subtitle="See what you remember in the quiz"
        onPress={() => router.navigate('/quiz')}
      />
    );
  }
  return (
    <GuideRow
      guideId={nextGuide.id}
      caption={isFirstUse ? 'Start by exploring a guide.' : 'Read next'}
    />
  );
}
