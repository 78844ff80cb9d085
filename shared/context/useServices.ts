import { createContext, use } from 'react';

import { requireValue } from '../utils/errors';
import type { ServiceContext } from './ServiceContext';

export const ServicesProvider = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  return requireValue(use(ServicesProvider), 'ServicesProvider');
}
