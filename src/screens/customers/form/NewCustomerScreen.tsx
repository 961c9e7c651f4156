import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useInsertCustomerMutation } from '../../../store/api/customers';
import { CustomerForm } from './CustomerForm';

export function NewCustomerScreen({
  route,
}: ScreenProps<'NewCustomer'>): ReactNode {
  const [insertCustomer] = useInsertCustomerMutation();
  return (
    <CustomerForm
      isNew
      initialCustomer={{ name: route.params?.name ?? '' }}
      saveCustomer={input => insertCustomer(input).unwrap()}
    />
  );
}
