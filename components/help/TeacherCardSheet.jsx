import { InlineOverlay } from '@/components/help/InlineOverlay';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { GradientCard } from '@/components/ui/GradientCard';
import { Text } from '@/components/ui/Text';
import help from '@/content/help.json';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

export function TeacherCardSheet({ onClose }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <BottomSheet title="Please read this" onClose={onClose} container={InlineOverlay}>
      <GradientCard hues={['blue', 'purple']} className={isCompactLayout ? 'py-8' : 'px-6 py-24'}>
        <Text variant={isCompactLayout ? 'title' : 'display'} className="text-center">
          {help.schoolHelp.teacherCard}
        </Text>
      </GradientCard>
    </BottomSheet>
  );
}
