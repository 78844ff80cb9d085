import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/shared/components/AppButton';
import { AppText } from '@/shared/components/AppText';
import { RadioChips } from '@/shared/components/RadioChips';
import { Sheet } from '@/shared/components/Sheet';
import { FieldFrame } from '@/shared/components/TextField';

import { type LabelLayout, listValueLengths, PLU_LENGTHS } from '../services/scaleLabel';
import { LabelDiagram } from './LabelDiagram';

const PLACEHOLDER_CODE = '0000000000000';

interface LayoutSheetProps {
  layout: LabelLayout;
  /** The tested code, shown in the diagram if it is a label with this prefix. */
  sampleCode: string | undefined;
  onChange: (layout: LabelLayout) => void;
  onClose: () => void;
}

export function LayoutSheet({ layout, sampleCode, onChange, onClose }: LayoutSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {t('scanning.layouts.prefixTitle', { prefix: layout.prefix })}
      </AppText>
      <LabelDiagram code={sampleCode ?? PLACEHOLDER_CODE} layout={layout} />
      <FieldFrame label={t('scanning.layouts.valueType')}>
        <RadioChips
          label={t('scanning.layouts.valueType')}
          values={['weight', 'price']}
          selectedValue={layout.value_type}
          formatValue={type => t(`scanning.segments.${type}`)}
          onSelect={type => onChange({ ...layout, value_type: type })}
        />
      </FieldFrame>
      <FieldFrame label={t('scanning.layouts.pluLength')}>
        <RadioChips
          label={t('scanning.layouts.pluLength')}
          values={PLU_LENGTHS}
          selectedValue={layout.plu_length}
          formatValue={String}
          onSelect={length => onChange({ ...layout, plu_length: length })}
        />
      </FieldFrame>
      <FieldFrame label={t('scanning.layouts.valueLength')}>
        <RadioChips
          label={t('scanning.layouts.valueLength')}
          values={listValueLengths(layout.plu_length)}
          selectedValue={layout.value_length}
          formatValue={String}
          onSelect={length => onChange({ ...layout, value_length: length })}
        />
      </FieldFrame>
      <AppButton label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
