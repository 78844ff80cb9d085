import type { Schemas } from '@/shared/api/types';
import type { RouteTable } from '@/shared/navigation/routes';

import { CertificateRenewalScreen } from './screens/CertificateRenewalScreen';
import { DeviceOnboardingScreen } from './screens/DeviceOnboardingScreen';
import { RejectedInvoiceScreen } from './screens/RejectedInvoiceScreen';
import { TaxArchiveScreen } from './screens/TaxArchiveScreen';
import { TaxDocumentsScreen } from './screens/TaxDocumentsScreen';
import { TaxStatusScreen } from './screens/TaxStatusScreen';

declare module '@/shared/navigation/routes' {
  interface RouteParams {
    DeviceOnboarding: undefined;
    CertificateRenewal: undefined;
    TaxStatus: undefined;
    TaxDocuments: { category: Schemas['DocumentCategory'] };
    TaxArchive: undefined;
    RejectedInvoice: { saleId: string };
  }
}

export const onboardingRoutes: RouteTable = {
  DeviceOnboarding: { screen: DeviceOnboardingScreen, role: 'manager' },
  CertificateRenewal: { screen: CertificateRenewalScreen, role: 'manager' },
  TaxStatus: { screen: TaxStatusScreen, role: 'manager' },
  TaxDocuments: { screen: TaxDocumentsScreen, role: 'manager' },
  TaxArchive: { screen: TaxArchiveScreen, role: 'manager' },
  RejectedInvoice: { screen: RejectedInvoiceScreen, role: 'manager' },
};
