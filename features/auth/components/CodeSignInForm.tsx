import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { NetworkError } from '@/shared/api/errors';
import type { Schemas } from '@/shared/api/types';
import { AppButton } from '@/shared/components/AppButton';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import { useToast } from '@/shared/components/ToastProvider';
import { type Action, useAction } from '@/shared/hooks/useAction';
import { layout } from '@/shared/theme/layout';
import { nameField, sixDigitField } from '@/shared/utils/fields';
import { forceLeftToRight } from '@/shared/utils/text';

import { requestSignInCode } from '../services/signIn';

const contactSchema = z.object({ contact: nameField });
const codeSchema = z.object({ code: sixDigitField });

interface CodeSignInFormProps {
  verifyCode: Action<Schemas['VerifyRequest']>;
}

/** Asks for an e-mail address or phone number, then for the code that was sent to it. */
export function CodeSignInForm({ verifyCode }: CodeSignInFormProps): ReactNode {
  const [{ contact, isCodeSent }, setProgress] = useState({ contact: '', isCodeSent: false });

  function changeContact(): void {
    verifyCode.clearError();
    setProgress({ contact, isCodeSent: false });
  }

  if (isCodeSent) return <CodeStep contact={contact} verifyCode={verifyCode} onChangeContact={changeContact} />;
  return (
    <ContactStep
      initialContact={contact}
      onCodeSent={recipient => setProgress({ contact: recipient, isCodeSent: true })}
    />
  );
}

interface ContactStepProps {
  initialContact: string;
  onCodeSent: (contact: string) => void;
}

function ContactStep({ initialContact, onCodeSent }: ContactStepProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(contactSchema), defaultValues: { contact: initialContact } });
  const requestCode = useAction(requestSignInCode, { onSuccess: onCodeSent, hasInlineError: true });
  const submitForm = form.handleSubmit(({ contact }) => requestCode.run(contact));
  return (
    <>
      <FormTextField
        form={form}
        name="contact"
        label={t('auth.contact')}
        hint={t('auth.contactHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        onSubmitEditing={() => submitForm()}
      />
      <Notice tone="error" text={requestCode.errorText} />
      <AppButton
        label={t(requestCode.error instanceof NetworkError ? 'common.retry' : 'auth.sendCode')}
        isLoading={requestCode.isPending}
        onPress={submitForm}
      />
    </>
  );
}

interface CodeStepProps extends CodeSignInFormProps {
  contact: string;
  onChangeContact: () => void;
}

function CodeStep({ contact, verifyCode, onChangeContact }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const resendCode = useAction(requestSignInCode, {
    onSuccess() {
      form.reset();
      verifyCode.clearError();
      showToast(t('auth.codeResent'));
    },
  });
  const submitForm = form.handleSubmit(({ code }) => verifyCode.run({ contact, code }));
  return (
    <>
      <FormTextField
        form={form}
        name="code"
        label={t('auth.code')}
        hint={t('auth.codeSentTo', { contact: forceLeftToRight(contact) })}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Notice tone="error" text={verifyCode.errorText} />
      <AppButton label={t('auth.signIn')} isLoading={verifyCode.isPending} onPress={submitForm} />
      <View style={layout.row}>
        <AppButton
          variant="text"
          label={t('auth.resendCode')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.run(contact)}
          style={layout.fill}
        />
        <AppButton variant="text" label={t('auth.changeContact')} onPress={onChangeContact} style={layout.fill} />
      </View>
    </>
  );
}
