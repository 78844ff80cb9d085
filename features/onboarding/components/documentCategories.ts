import type { Schemas } from '@/shared/api/types';
import type { IconName } from '@/shared/components/Icon';
import type { Tone } from '@/shared/theme/tokens';

export const CATEGORY_STYLES: Record<Schemas['DocumentCategory'], { icon: IconName; tone: Tone }> = {
  rejected: { icon: 'close-octagon-outline', tone: 'error' },
  pending: { icon: 'clock-outline', tone: 'info' },
  warnings: { icon: 'alert-outline', tone: 'warning' },
  reported: { icon: 'check-decagram-outline', tone: 'success' },
};
