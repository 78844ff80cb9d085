import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useActiveBranches } from '@/features/stores/hooks/useStoreDetails';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { FieldFrame } from '@/shared/components/TextField';
import { Touchable } from '@/shared/components/Touchable';
import { layout } from '@/shared/theme/layout';
import { sizes } from '@/shared/theme/tokens';

import type { MemberFormValues } from '../services/settingsFields';

/** The `branch_ids` field of the surrounding FormProvider. */
export function BranchChecklist(): ReactNode {
  const { t } = useTranslation();
  const branches = useActiveBranches();
  const { field, fieldState } = useController<MemberFormValues, 'branch_ids'>({ name: 'branch_ids' });
  return (
    <FieldFrame label={t('settings.staff.branches')} errorText={fieldState.error && t('settings.staff.branchRequired')}>
      {branches.map(({ id, name }) => {
        const isChecked = field.value.includes(id);
        return (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={name}
            aria-checked={isChecked}
            onPress={() => field.onChange(isChecked ? field.value.filter(value => value !== id) : [...field.value, id])}
            style={[layout.row, styles.option]}
          >
            <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color="primary" />
            <AppText style={layout.fill}>{name}</AppText>
          </Touchable>
        );
      })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.touchTarget },
});
