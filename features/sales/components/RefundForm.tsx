import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useApproval } from '@/features/auth/hooks/useApproval';
import { useMember } from '@/features/auth/hooks/useMember';
import { useOpenShift } from '@/features/shifts/hooks/useOpenShift';
import { canUseShift } from '@/features/shifts/services/shiftAccess';
import { AppButton } from '@/shared/components/AppButton';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SummaryRow } from '@/shared/components/SummaryRow';
import type { ServiceContext } from '@/shared/context/ServiceContext';
import { useServices } from '@/shared/context/useServices';
import type { Actor } from '@/shared/database/outbox';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useStackNavigation } from '@/shared/navigation/routes';
import { formatMoney } from '@/shared/utils/money';
import type { Thousandths } from '@/shared/utils/quantity';

import type { RefundableSale } from '../services/refundableSale';
import { computeRefund, getReturnableQuantity } from '../services/refundAmounts';
import { buildRefundRequest, listRefundMethods, refundFormSchema, type RefundFormValues } from '../services/refundForm';
import type { RefundRequest } from '../services/refundSale';
import { generateSaleId } from '../services/saleId';
import { RefundFields } from './RefundFields';
import { ReturnLines } from './ReturnLines';

interface RefundFormProps {
  initialSale: RefundableSale;
  isVoid: boolean;
  submitRefund: (context: ServiceContext, actor: Actor, request: RefundRequest) => void | Promise<void>;
}

export function RefundForm({ initialSale, isVoid, submitRefund }: RefundFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { platform } = useServices();
  const requestApproval = useApproval();
  const member = useMember();
  const shift = useOpenShift();
  // The refund itself changes the returned quantities, which would invalidate the selection still on screen.
  const [sale] = useState(initialSale);
  const [creditNoteId] = useState(() => generateSaleId(platform));
  const [quantities, setQuantities] = useState<Thousandths[]>([]);
  const [isIssued, setIsIssued] = useState(false);
  const methods = listRefundMethods(sale, isVoid);
  const form = useForm<RefundFormValues>({
    resolver: zodResolver(refundFormSchema),
    defaultValues: {
      reasonCode: isVoid ? 'mistake' : 'changedMind',
      otherReason: '',
      stockOutcome: 'restock',
      method: methods[0],
    },
  });
  const refund = computeRefund(sale, isVoid ? sale.lines.map(getReturnableQuantity) : quantities);
  const title = t(isVoid ? 'sales.refund.voidSale' : 'sales.refund.returnItems');
  const amountText = t('common.amount', { amount: formatMoney(refund.total) });
  const hasUsableShift = shift !== undefined && canUseShift(member, shift);

  const action = useAction(async (context, values: RefundFormValues) => {
    const actor = await requestApproval(`${title}: ${amountText}`);
    if (!actor) return;
    await submitRefund(
      context,
      actor,
      buildRefundRequest({ creditNoteId, saleId: sale.id }, isVoid ? null : quantities, values)
    );
    setIsIssued(true);
  });

  useDiscardGuard(!isIssued && (form.formState.isDirty || quantities.some(Boolean)));
  // Navigating from an effect lets the guard above be lifted first.
  useEffect(() => {
    if (isIssued) navigation.replace('Receipt', { saleId: creditNoteId });
  }, [isIssued, navigation, creditNoteId]);

  const footer = (
    <AppButton
      label={t('sales.refund.submit')}
      detail={amountText}
      disabled={refund.lines.length === 0 || !hasUsableShift}
      isLoading={action.isPending}
      onPress={form.handleSubmit(action.run)}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      {!hasUsableShift && (
        <Notice
          tone="warning"
          text={t('sales.refund.needsShift')}
          onPress={() => navigation.navigate(shift ? 'CurrentShift' : 'OpenShift')}
        />
      )}
      <Card>
        <SummaryRow label={t('sales.receipt.numbers.invoice')} value={sale.invoiceNumber} />
        {sale.payments.map(({ method, amount }, index) => (
          <SummaryRow key={index} label={t(`sales.refund.paidBy.${method}`)} value={formatMoney(amount)} />
        ))}
      </Card>
      {!isVoid && <ReturnLines lines={sale.lines} refundLines={refund.lines} onChange={setQuantities} />}
      <RefundFields form={form} methods={methods} />
    </Screen>
  );
}
