import { FormProvider, useFormState } from 'react-hook-form';

import { CharacterBuilder } from '@/components/character/CharacterBuilder';
import { BackButton } from '@/components/navigation/BackButton';
import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { Button } from '@/components/ui/buttons/Button';
import { DEFAULT_CHARACTER } from '@/constants/character';
import { useConfirmation } from '@/context/ConfirmationContext';
import { useCompleteOnboarding } from '@/hooks/onboarding/useCompleteOnboarding';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const SKIP_CONFIRMATION = {
  title: 'Skip without saving?',
  description: 'Your changes will be lost. You can make your character later, in Me.',
  confirmLabel: 'Skip anyway',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function CharacterStep({ form, onBack }) {
  const { isDirty } = useFormState({ control: form.control });
  const completeOnboarding = useCompleteOnboarding();
  const requestConfirmation = useConfirmation();

  const [saveCharacter, isSaving] = useAsyncAction(() => form.handleSubmit(completeOnboarding)());
  const [skipCharacter] = useAsyncAction(async () => {
    if (!isDirty || (await requestConfirmation(SKIP_CONFIRMATION))) {
      await completeOnboarding(DEFAULT_CHARACTER);
    }
  });

  return (
    <Screen
      title="Your character"
      headerLeft={<BackButton onPress={onBack} />}
      headerRight={<GetHelpButton />}
    >
      <FormProvider {...form}>
        <CharacterBuilder />
      </FormProvider>
      <ScreenFooter>
        <Button variant="secondary" label="Skip" onPress={skipCharacter} className="px-6" />
        <Button
          label="Save and start"
          isBusy={isSaving}
          onPress={saveCharacter}
          className="flex-1"
        />
      </ScreenFooter>
    </Screen>
  );
}
