import { AdvisoryCard } from '@/components/checker/AdvisoryCard';

export function LowMoodAdvisory() {
  return (
    <AdvisoryCard
      checkerId="low-mood-for-weeks"
      message="You’ve felt low on a lot of days lately. It’s not your fault. Telling an adult you trust can help."
    />
  );
}
