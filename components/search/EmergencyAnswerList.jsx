import { CheckerRow } from '@/components/checker/CheckerRow';
import { Section } from '@/components/ui/layout/Section';
import { findCheckerItem } from '@/content/checker';

const EMERGENCY_CHECKER_IDS = [
  'heavy-bleeding-and-faint',
  'ill-with-tampon-or-cup',
  'in-danger-now',
  'overdose-or-poisoning',
  'suicidal-now',
];

/** Direct links for a query that describes an emergency in words that search does not match. */
export function EmergencyAnswerList() {
  return (
    <Section title="If it can’t wait">
      {EMERGENCY_CHECKER_IDS.map((id) => (
        <CheckerRow key={id} item={findCheckerItem(id)} />
      ))}
    </Section>
  );
}
