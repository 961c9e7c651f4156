import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import {
  useGetCustomerQuery,
  useUpdateCustomerMutation,
} from '../../../store/api/customers';
import { PendingScreen } from '../../shared/PendingScreen';
import { CustomerForm } from './CustomerForm';

export function EditCustomerScreen({
  route,
}: ScreenProps<'EditCustomer'>): ReactNode {
  const { customerId } = route.params;
  const customerQuery = useGetCustomerQuery(customerId);
  const [updateCustomer] = useUpdateCustomerMutation();
  if (!customerQuery.data) {
    return <PendingScreen query={customerQuery} />;
  }
  return (
    <CustomerForm
      isNew={false}
      initialCustomer={customerQuery.data}
      saveCustomer={input =>
        updateCustomer({ ...input, id: customerId }).unwrap()
      }
    />
  );
}
