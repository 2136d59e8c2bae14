import type { UseMutationResult } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { newId } from '@/services/ids';
import { Button } from './Button';
import { CallNotice } from './CallNotice';
import { DiscardGuard } from './DiscardGuard';
import { FieldNote } from './FieldNote';
import { Screen } from './Screen';

interface FormScreenProps<Values extends FieldValues, Draft, Saved> extends PropsWithChildren {
  title: string;
  subtitle?: string;
  submitLabel: string;
  form: UseFormReturn<Values, unknown, Draft>;
  save: UseMutationResult<Saved, Error, Draft>;
  /** Where to go once it is saved. */
  next: (saved: Saved) => Href;
}

/** A form that creates something on the server. Failures show by the button, which is in view. */
export function FormScreen<Values extends FieldValues, Draft, Saved>({
  submitLabel,
  form,
  save,
  next,
  children,
  ...header
}: FormScreenProps<Values, Draft, Saved>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  // The same for every try, so that one whose reply was lost is not created twice.
  const [id] = useState(newId);
  const destination = save.isSuccess ? next(save.data) : null;
  // In an effect, so that the guard has stood down before the screen is left.
  useEffect(() => {
    if (destination) router.dismissTo(destination);
  }, [destination]);
  return (
    <Screen
      {...header}
      footer={
        <>
          {Object.keys(errors).length > 0 && <FieldNote error={t('checkFields')} />}
          <CallNotice error={save.error} />
          <Button
            pill
            label={submitLabel}
            busy={save.isPending || save.isSuccess}
            onPress={form.handleSubmit((draft) => save.mutate({ ...draft, id }))}
          />
        </>
      }
    >
      {children}
      <DiscardGuard unsaved={isDirty && !save.isSuccess} />
    </Screen>
  );
}
