import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Chip } from '@/shared/components/Chip';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';
import { spacing } from '@/shared/theme/tokens';

import { useMemberBranches } from '../hooks/useMemberBranches';

interface BranchFilterProps {
  branchId: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

/** Renders nothing for a member who has one branch, unless there is a selection to clear. */
export function BranchFilter({ branchId, onChange }: BranchFilterProps): ReactNode {
  const { t } = useTranslation();
  const branches = useMemberBranches();
  const [isOpen, setIsOpen] = useState(false);
  if (branches.length < 2 && branchId === undefined) return null;
  const options = [{ id: undefined, name: t('reports.allBranches') }, ...branches];
  const label = options.find(option => option.id === branchId)?.name ?? t('reports.fields.branch');

  function selectBranch(id: string | undefined): void {
    setIsOpen(false);
    onChange(id);
  }

  return (
    <>
      <Chip
        icon="menu-down"
        label={label}
        accessibilityLabel={`${t('reports.fields.branch')}: ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && (
        <Sheet onClose={() => setIsOpen(false)}>
          <AppText role="heading" variant="title">
            {t('reports.fields.branch')}
          </AppText>
          {options.map(({ id, name }) => (
            <ListRow
              key={id ?? 'all'}
              icon={id ? 'storefront-outline' : 'view-grid-outline'}
              title={name}
              trailing={id === branchId ? <Icon name="check" color="primary" /> : null}
              onPress={() => selectBranch(id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row-reverse', maxWidth: '45%', gap: spacing.xs },
});
