import { type ReactNode, useState } from 'react';

import { Chip } from '@/shared/components/Chip';

import { type ChoiceProps, ChoiceSheet } from './ChoiceSheet';

/** Shows the selected option, and opens a sheet with all of them. */
export function ChoiceChip<Value>(props: ChoiceProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find(({ value }) => value === props.selectedValue)?.label ?? '';
  return (
    <>
      <Chip
        icon="menu-down"
        label={label}
        accessibilityLabel={`${props.title}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
