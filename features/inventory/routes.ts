import type { RouteTable } from '@/shared/navigation/routes';

export const inventoryRoutes: RouteTable = {};
