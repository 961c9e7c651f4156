import type { ReactNode } from 'react';

export function CustomerImportScreen(): ReactNode {
  return null;
}
