import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Confirmation } from '../../components/Confirmation';
import { showToast } from '../../components/ToastHost';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCompany } from '../../hooks/useCompany';
import { useCurrencyFormatter, useFormatter } from '../../hooks/useFormatter';
import { useUpdateCompanyMutation } from '../../store/api/company';
import { useListCustomersQuery } from '../../store/api/customers';
import { CurrencyList } from '../shared/CurrencyList';

// Shown when no customer has a balance.
const SAMPLE_AMOUNT_MINOR = 10_000;

export function CurrencySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const oldFormatter = useFormatter();
  const [chosenCode, setChosenCode] = useState<string | null>(null);
  const currencyCode = chosenCode ?? company.currencyCode;
  const newFormatter = useCurrencyFormatter(currencyCode);
  const customer = useListCustomersQuery().data?.customers.find(
    ({ balanceMinor }) => balanceMinor !== 0,
  );
  const [updateCompany] = useUpdateCompanyMutation();
  const changeAction = useAsyncAction(async () => {
    await updateCompany({ currencyCode }).unwrap();
    onClose();
    showToast(t('currency.changed'));
  });

  if (chosenCode === null) {
    return (
      <BottomSheet hasList title={t('currency.label')} onClose={onClose}>
        <CurrencyList
          selectedCode={currencyCode}
          onSelect={code =>
            code === currencyCode ? onClose() : setChosenCode(code)
          }
        />
      </BottomSheet>
    );
  }

  const amountMinor = customer?.balanceMinor ?? SAMPLE_AMOUNT_MINOR;
  const amounts = {
    oldAmount: oldFormatter.formatAmount(amountMinor),
    newAmount: newFormatter.formatAmount(amountMinor),
  };
  return (
    <BottomSheet onClose={onClose}>
      <Confirmation
        icon={Coins}
        title={t('currency.changeTitle', { currencyCode })}
        message={
          customer
            ? t('currency.changeMessageWithCustomer', {
                ...amounts,
                name: customer.name,
              })
            : t('currency.changeMessage', amounts)
        }
        confirmLabel={t('currency.changeConfirm')}
        isBusy={changeAction.isRunning}
        failure={changeAction.failure}
        onConfirm={changeAction.run}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}
