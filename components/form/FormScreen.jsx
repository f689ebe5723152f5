import { useEffect, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { DeleteButton } from '@/components/form/DeleteButton';
import { FormBody } from '@/components/form/FormBody';
import { HeaderButton } from '@/components/navigation/HeaderButton';
import { goBack } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { CloseButton } from '@/components/ui/buttons/CloseButton';
import { Card } from '@/components/ui/cards/Card';
import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { showToast } from '@/components/ui/feedback/toast';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

const SAVE_ERROR_MESSAGE = 'Couldn’t save, try again. What you entered is still here.';

/** Guards the route until `isFinished`, and then closes it without a confirmation. */
function useFormExit({ isDirty, isSaving, isFinished }) {
  useDiscardGuard(isDirty && !isFinished, { isSaving: isSaving && !isFinished });

  // The route closes in an effect, because the guard must first render as disabled.
  useEffect(() => {
    if (isFinished) {
      goBack();
    }
  }, [isFinished]);
}

/**
 * The frame of every form route. Save validates `form`, awaits `onSubmit(values)`, shows
 * `successMessage` and closes the route. If `onSubmit` rejects or resolves to `false`, the form stays
 * open with its values. `deletion` is the options of `useDeleteAction`, plus the button's `label`.
 * `body` replaces the scrolling column of `children`, for a form with its own layout.
 */
export function FormScreen({
  title,
  headerLeft = <CloseButton onPress={goBack} />,
  form,
  onSubmit,
  successMessage,
  deletion,
  body,
  children,
}) {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const finishForm = () => setIsFinished(true);

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      // A later edit would not be saved, so typing stops and the fields ignore touches.
      Keyboard.dismiss();
      if ((await onSubmit(values)) !== false) {
        showToast(successMessage);
        finishForm();
      }
    }),
    { onError: () => form.setError('root', { message: SAVE_ERROR_MESSAGE }) },
  );
  useFormExit({ isDirty, isSaving, isFinished });

  return (
    <Screen
      title={title}
      headerLeft={headerLeft}
      headerRight={
        <HeaderButton
          label="Save"
          aria-busy={isSaving}
          disabled={isFinished}
          onPress={() => submitForm()}
        />
      }
    >
      {errors.root && (
        <Card hue="orange" className="mx-4 mb-2.5 py-3">
          <ErrorMessage message={errors.root.message} />
        </Card>
      )}
      <FormProvider {...form}>
        <View collapsable={false} style={{ flex: 1, pointerEvents: isSaving ? 'none' : 'auto' }}>
          {body ?? (
            <FormBody>
              {children}
              {deletion && <DeleteButton {...deletion} onDeleted={finishForm} />}
            </FormBody>
          )}
        </View>
      </FormProvider>
    </Screen>
  );
}
