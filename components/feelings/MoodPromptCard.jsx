import { GradientCard } from '@/components/ui/cards/GradientCard';
import { Heading } from '@/components/ui/text/Heading';

/** `children` is a row of MoodButtons. */
export function MoodPromptCard({ children }) {
  return (
    <GradientCard hues={['blue', 'teal']} className="p-0 pb-1">
      <Heading variant="heading" className="px-4 pt-4">
        How are you right now?
      </Heading>
      {children}
    </GradientCard>
  );
}
