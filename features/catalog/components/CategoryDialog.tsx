import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActor } from '@/features/auth/hooks/useMember';
import { AppButton } from '@/shared/components/AppButton';
import { AppDialog } from '@/shared/components/AppDialog';
import { useConfirm } from '@/shared/components/ConfirmProvider';
import { FormTextField } from '@/shared/components/FormTextField';
import { Notice } from '@/shared/components/Notice';
import { useAction } from '@/shared/hooks/useAction';
import type { BilingualName } from '@/shared/locales/names';
import { layout } from '@/shared/theme/layout';

import type { Category } from '../repositories/categoryRepository';
import { categorySchema, createCategory, deleteCategory, renameCategory } from '../services/categories';

interface CategoryDialogProps {
  /** Omitted for a new category. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export function CategoryDialog({ category, onSaved, onClose }: CategoryDialogProps): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const confirm = useConfirm();
  const form = useForm({
    resolver: zodResolver(categorySchema),
    defaultValues: { nameAr: category?.nameAr ?? '', nameEn: category?.nameEn ?? '' },
  });
  const { isDirty } = form.formState;
  const save = useAction(
    (context, names: BilingualName) =>
      category ? renameCategory(context, actor, category.id, names) : createCategory(context, actor, names),
    {
      hasInlineError: true,
      onSuccess(savedCategory) {
        onSaved?.(savedCategory);
        onClose();
      },
    }
  );
  const remove = useAction((context, categoryId: string) => deleteCategory(context, actor, categoryId), {
    onSuccess: onClose,
  });

  async function runIfConfirmed(
    textKey: 'common.discard' | 'catalog.categories.deletion',
    action: () => void
  ): Promise<void> {
    const texts = {
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(`${textKey}.confirm`),
    };
    if (await confirm({ ...texts, isDestructive: true })) action();
  }

  return (
    <AppDialog
      title={t(category ? 'catalog.categories.edit' : 'catalog.categories.new')}
      onClose={isDirty ? () => void runIfConfirmed('common.discard', onClose) : onClose}
    >
      <FormTextField
        form={form}
        name="nameAr"
        nextName="nameEn"
        label={t('catalog.categories.nameAr')}
        autoFocus={!category}
      />
      <FormTextField form={form} name="nameEn" label={t('catalog.categories.nameEn')} isLeftToRight />
      <Notice tone="error" text={save.errorText} />
      <View style={layout.stack}>
        <AppButton label={t('common.save')} onPress={form.handleSubmit(save.run)} />
        {category && (
          <AppButton
            variant="danger"
            label={t('common.delete')}
            onPress={() => void runIfConfirmed('catalog.categories.deletion', () => remove.run(category.id))}
          />
        )}
        <AppButton variant="text" label={t('common.cancel')} onPress={onClose} />
      </View>
    </AppDialog>
  );
}
