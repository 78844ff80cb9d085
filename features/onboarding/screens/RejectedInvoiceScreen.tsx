import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActor } from '@/features/auth/hooks/useMember';
import { QueryStatus } from '@/shared/components/QueryView';
import { Screen } from '@/shared/components/Screen';
import { documents } from '@/shared/database/schema/invoicing';
import { useAction } from '@/shared/hooks/useAction';
import { useLiveQuery } from '@/shared/hooks/useLiveQuery';
import type { ScreenProps } from '@/shared/navigation/routes';

import { DocumentDetailsScreen } from '../components/DocumentDetailsScreen';
import { useRemoteDocument, useRemoteProductIds } from '../hooks/useTaxStatus';
import { findLocalDocumentDetails, type TaxDocument } from '../services/documentDetails';
import { replaceDocument } from '../services/replaceDocument';
import { requestResubmission } from '../services/taxStatus';

/** Follows the latest document of a sale, so it also shows the outcome of a resubmission. */
export function RejectedInvoiceScreen({ route }: ScreenProps<'RejectedInvoice'>): ReactNode {
  const { saleId } = route.params;
  const actor = useActor();
  const details = useLiveQuery([documents], findLocalDocumentDetails, saleId);
  const resubmission = useAction((context, { sale_id }: TaxDocument) => replaceDocument(context, actor, sale_id));
  return details ? (
    <DocumentDetailsScreen {...details} resubmission={resubmission} />
  ) : (
    <RemoteDocument saleId={saleId} />
  );
}

function RemoteDocument({ saleId }: { saleId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useRemoteDocument(saleId);
  const productIds = useRemoteProductIds(query.data);
  const resubmission = useAction((context, { document_id }: TaxDocument) => requestResubmission(context, document_id));
  if (query.data)
    return <DocumentDetailsScreen taxDocument={query.data} productIds={productIds} resubmission={resubmission} />;
  return (
    <Screen title={t('onboarding.document.invoice')}>
      <QueryStatus query={query} />
    </Screen>
  );
}
