import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { FormTextField } from '@/shared/components/FormTextField';

interface TextDialogProps {
  title: string;
  label: string;
  field: z.ZodString;
  initialText?: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export function TextDialog({ title, label, field, initialText = '', onSubmit, onClose }: TextDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(z.object({ text: field })), defaultValues: { text: initialText } });
  const submitForm = form.handleSubmit(({ text }) => onSubmit(text));
  return (
    <AppDialog title={title} onClose={onClose}>
      <FormTextField
        form={form}
        name="text"
        label={label}
        autoFocus
        autoCorrect={false}
        onSubmitEditing={() => submitForm()}
      />
      <AppButton label={t('common.save')} onPress={submitForm} />
    </AppDialog>
  );
}
