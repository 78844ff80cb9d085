import type { ReactNode } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppButton } from '@/shared/components/AppButton';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useToast } from '@/shared/components/ToastProvider';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { useServices } from '@/shared/context/useServices';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useStackNavigation } from '@/shared/navigation/routes';

type SendChange = (context: ServiceContext) => Promise<unknown>;

/** A button under the fields that activates, deactivates or retires what the form edits. */
export interface StatusChange {
  label: string;
  /** Marks the change as destructive. The user confirms it after reading this. */
  warning?: string;
  sendChange: SendChange;
}

interface OnlineFormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveValues: (context: ServiceContext, values: Output) => Promise<unknown>;
  submitLabel?: string;
  statusChange?: StatusChange;
  children: ReactNode;
}

/** A form that the server saves. It closes on success, and keeps its input on failure. */
export function OnlineFormScreen<Values extends FieldValues, Output>({
  title,
  form,
  saveValues,
  submitLabel,
  statusChange,
  children,
}: OnlineFormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useStore(useServices().syncStatus, status => status.isOnline);
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const action = useAction((context, sendChange: SendChange) => sendChange(context), {
    hasInlineError: true,
    onSuccess() {
      showToast(t('settings.saved'));
      // Retiring this device, or giving up the owner role, has already removed the screen.
      if (navigation.canGoBack()) closeScreen();
    },
  });
  const submitForm = form.handleSubmit(values => action.run(context => saveValues(context, values)));

  async function changeStatus({ label, warning, sendChange }: StatusChange): Promise<void> {
    if (warning && !(await confirm({ title, message: warning, confirmLabel: label, isDestructive: true }))) return;
    action.run(sendChange);
  }

  const footer = (
    <>
      {!isOnline && !action.error && <Notice tone="warning" icon="cloud-off-outline" text={t('settings.offline')} />}
      <Notice tone="error" text={action.errorText} />
      <AppButton label={submitLabel ?? t('common.save')} isLoading={action.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      {statusChange && (
        <AppButton
          variant={statusChange.warning ? 'danger' : 'tonal'}
          label={statusChange.label}
          disabled={action.isPending}
          onPress={() => void changeStatus(statusChange)}
        />
      )}
    </Screen>
  );
}
