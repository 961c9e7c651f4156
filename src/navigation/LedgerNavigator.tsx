import type { ReactNode } from 'react';
import { CompanyContext } from '../hooks/useCompany';
import { BackupExportScreen } from '../screens/backup/BackupExportScreen';
import { CustomerDetailScreen } from '../screens/customers/detail/CustomerDetailScreen';
import { EditCustomerScreen } from '../screens/customers/form/EditCustomerScreen';
import { NewCustomerScreen } from '../screens/customers/form/NewCustomerScreen';
import { ReminderScreen } from '../screens/customers/ReminderScreen';
import { ExportScreen } from '../screens/exports/ExportScreen';
import { CustomerImportScreen } from '../screens/import/CustomerImportScreen';
import { LaunchFailureScreen } from '../screens/recovery/LaunchFailureScreen';
import { OpeningScreen } from '../screens/recovery/OpeningScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CompanyNameScreen } from '../screens/settings/CompanyNameScreen';
import { DeletedCustomersScreen } from '../screens/settings/DeletedCustomersScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { TransactionFormScreen } from '../screens/transactions/TransactionFormScreen';
import { ReopenYearScreen } from '../screens/yearEnd/ReopenYearScreen';
import { YearEndScreen } from '../screens/yearEnd/YearEndScreen';
import { useGetCompanyQuery } from '../store/api/company';
import { AppStack, Stack } from './AppStack';
import { Tabs } from './Tabs';

/** A restore clears the cached company, which unmounts every screen of the previous ledger. */
export function LedgerNavigator(): ReactNode {
  const { company, isError, refetch } = useGetCompanyQuery(undefined, {
    selectFromResult: result => ({
      company: result.data,
      isError: result.isError,
    }),
  });
  if (!company) {
    return isError ? (
      <LaunchFailureScreen reason="failed" onRetry={refetch} />
    ) : (
      <OpeningScreen />
    );
  }
  return (
    <CompanyContext value={company}>
      <AppStack currencyCode={company.currencyCode}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="NewCustomer" component={NewCustomerScreen} />
        <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
        <Stack.Screen
          name="TransactionForm"
          component={TransactionFormScreen}
        />
        <Stack.Screen name="Reminder" component={ReminderScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="CustomerImport" component={CustomerImportScreen} />
        <Stack.Screen name="YearEnd" component={YearEndScreen} />
        <Stack.Screen name="ReopenYear" component={ReopenYearScreen} />
        <Stack.Screen name="CompanyName" component={CompanyNameScreen} />
        <Stack.Screen
          name="DeletedCustomers"
          component={DeletedCustomersScreen}
        />
        <Stack.Screen name="BackupExport" component={BackupExportScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </AppStack>
    </CompanyContext>
  );
}
