import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { useServices } from '@/shared/context/useServices';

import { useMember } from '../hooks/useMember';

const MAX_WIDTH = 140;

/** Names the active member. Pressing it opens the lock screen, where another member can take over. */
export function LockChip(): ReactNode {
  const { t } = useTranslation();
  const { session } = useServices();
  const { name } = useMember();
  return (
    <Chip
      icon="lock-outline"
      label={name}
      accessibilityLabel={`${t('auth.lock.action')}, ${name}`}
      onPress={() => void session.lockApp()}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: MAX_WIDTH },
});
