import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/shared/components/Chip';
import { layout } from '@/shared/theme/layout';

import type { EnrolledMember } from '../services/enrollment';

interface MemberChoiceProps {
  label: string;
  members: EnrolledMember[];
  selectedUserId: string;
  onSelect: (userId: string) => void;
}

export function MemberChoice({ label, members, selectedUserId, onSelect }: MemberChoiceProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrappingRow, layout.centered]}>
      {members.map(({ userId, name }) => (
        <Chip
          key={userId}
          label={name}
          isSelected={userId === selectedUserId}
          onPress={() => onSelect(userId)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
