import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import type { OwedDirection } from '../../../domain/owedAmount';

export function NoCustomers(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      icon={UserPlus}
      title={t('customerList.emptyTitle')}
      message={t('customerList.emptyMessage')}
    >
      <Button
        label={t('customerList.add')}
        icon={Plus}
        onPress={() => navigation.navigate('NewCustomer')}
      />
      <Button
        label={t('customerList.importFromExcel')}
        variant="text"
        onPress={() => navigation.navigate('CustomerImport')}
      />
    </StateView>
  );
}

interface NoMatchingCustomersProps {
  searchQuery: string;
  direction: OwedDirection | null;
  onShowAll(): void;
}

export function NoMatchingCustomers({
  searchQuery,
  direction,
  onShowAll,
}: NoMatchingCustomersProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAllButton = (
    <Button
      label={t('customerList.showAll')}
      variant="secondary"
      onPress={onShowAll}
    />
  );
  if (direction && searchQuery === '') {
    return (
      <StateView
        icon={Check}
        title={t(`customerList.filterEmpty.${direction}`)}
      >
        {showAllButton}
      </StateView>
    );
  }
  return (
    <StateView
      icon={Search}
      title={t('customerList.noMatchTitle')}
      message={t('customerList.noMatchMessage')}
    >
      {direction ? (
        showAllButton
      ) : (
        <Button
          label={t('customerList.addNamed', { name: searchQuery })}
          icon={Plus}
          onPress={() =>
            navigation.navigate('NewCustomer', { name: searchQuery })
          }
        />
      )}
    </StateView>
  );
}
