import type { PullPage } from '@/shared/api/types';
import type { ServiceContext } from '@/shared/context/ServiceContext';

export function applyPurchasingChanges(_context: ServiceContext, _page: PullPage): void {}
