import type { RouteTable } from '@/shared/navigation/routes';

export const reportsRoutes: RouteTable = {};
