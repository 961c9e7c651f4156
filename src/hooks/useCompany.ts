import { createContext } from 'react';
import type { Company } from '../domain/types';
import { useRequiredContext } from './useRequiredContext';

export const CompanyContext = createContext<Company | null>(null);

/** Available on every screen of an open ledger. */
export function useCompany(): Company {
  return useRequiredContext(CompanyContext, 'CompanyContext');
}
