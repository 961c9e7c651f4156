import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryType, Transaction } from '../domain/types';
import type { ExportRequest } from '../files/exports/exportRequest';

export type TabParams = {
  Customers: undefined;
  Analysis: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type StackParams = {
  Setup: undefined;
  Recovery: undefined;
  LaunchFailure: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CustomerDetail: { customerId: string; savedTransactionId?: string };
  NewCustomer: { name: string } | undefined;
  EditCustomer: { customerId: string };
  TransactionForm: {
    customerId: string;
    initialType?: EntryType;
    transaction?: Transaction;
  };
  Reminder: { customerId: string };
  Export: ExportRequest;
  CustomerImport: undefined;
  YearEnd: undefined;
  ReopenYear: { year: number };
  CompanyName: undefined;
  Language: undefined;
  DeletedCustomers: undefined;
  BackupExport: undefined;
  BackupRestore: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
