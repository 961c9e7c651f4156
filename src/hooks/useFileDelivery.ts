import type { OutputFile, ShareResult } from '../services/types';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';
import { useServices } from './useServices';

export type DeliveryMethod = 'save' | 'share';

export type DeliveryResult = 'saved' | Exclude<ShareResult, 'cancelled'>;

/** Saves or shares a file. `onDelivered` is not called when the user cancels. */
export function useFileDelivery(
  file: OutputFile,
  onDelivered: (result: DeliveryResult) => Promise<void> | void,
): AsyncAction<[DeliveryMethod]> {
  const { documentPicker, shareSheet } = useServices();
  return useAsyncAction(async (method: DeliveryMethod) => {
    const result =
      method === 'save'
        ? await documentPicker.saveFile(file)
        : await shareSheet.shareFile(file);
    if (result !== 'cancelled') {
      await onDelivered(result);
    }
  });
}
