import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { CharacterStep } from '@/components/onboarding/CharacterStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { DEFAULT_CHARACTER } from '@/constants/character';
import { WELCOME_CARDS } from '@/constants/onboarding';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { characterSchema } from '@/schemas/character';

// Each welcome card is one step, and the character builder is the last.
const CHARACTER_STEP_INDEX = WELCOME_CARDS.length;

export default function OnboardingRoute() {
  const [stepIndex, setStepIndex] = useState(0);
  const isFocused = useIsFocused();
  // The route owns the form, so that the draft survives a return to the welcome cards.
  const characterForm = useSchemaForm(characterSchema, DEFAULT_CHARACTER);

  function showPreviousStep() {
    setStepIndex(Math.max(stepIndex - 1, 0));
  }

  useHardwareBack(showPreviousStep, { isEnabled: isFocused && stepIndex > 0 });

  if (stepIndex === CHARACTER_STEP_INDEX) {
    return <CharacterStep form={characterForm} onBack={showPreviousStep} />;
  }
  return (
    <WelcomeStep
      cardIndex={stepIndex}
      onNext={() => setStepIndex(stepIndex + 1)}
      onPrevious={showPreviousStep}
      onSkip={() => setStepIndex(CHARACTER_STEP_INDEX)}
    />
  );
}
