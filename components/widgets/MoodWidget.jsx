import { CheckInButtons } from '@/components/feelings/CheckInButtons';
import { TitledCard } from '@/components/ui/cards/TitledCard';

export function MoodWidget() {
  return (
    <TitledCard title="How are you feeling?">
      <CheckInButtons />
    </TitledCard>
  );
}
