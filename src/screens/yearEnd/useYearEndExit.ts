import {
  StackActions,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReturnToCustomers } from '../../hooks/useReturnToCustomers';

/** Leads to Customers, or back to the transaction form that linked here and still holds input. */
export function useYearEndExit(): { label: string; leaveScreen(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToCustomers = useReturnToCustomers();
  const formRoute = useNavigationState(state =>
    state.routes.find(route => route.name === 'TransactionForm'),
  );
  if (!formRoute) {
    return {
      label: t('common.goToCustomers'),
      leaveScreen: returnToCustomers,
    };
  }
  return {
    label: t('yearEnd.backToTransaction'),
    leaveScreen: () =>
      navigation.dispatch(StackActions.popTo(formRoute.name, formRoute.params)),
  };
}
