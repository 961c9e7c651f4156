import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OpenLedgerResult } from '../../files/storage/openLedger';

type LedgerStatus = OpenLedgerResult['status'] | 'opening' | 'failed';

export const ledgerStatusSlice = createSlice({
  name: 'ledgerStatus',
  initialState: 'opening' as LedgerStatus,
  reducers: {
    ledgerStatusChanged: (_state, action: PayloadAction<LedgerStatus>) =>
      action.payload,
  },
});

export const { ledgerStatusChanged } = ledgerStatusSlice.actions;
