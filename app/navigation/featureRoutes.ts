import { catalogRoutes } from '@/features/catalog/routes';
import { checkoutRoutes } from '@/features/checkout/routes';
import { onboardingRoutes } from '@/features/onboarding/routes';
import { salesRoutes } from '@/features/sales/routes';
import { shiftsRoutes } from '@/features/shifts/routes';
import type { RouteTable } from '@/shared/navigation/routes';

export const featureRoutes: RouteTable = {
  ...catalogRoutes,
  ...shiftsRoutes,
  ...salesRoutes,
  ...checkoutRoutes,
  ...onboardingRoutes,
};
