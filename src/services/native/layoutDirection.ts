import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import type { LayoutDirection } from '../types';

export const layoutDirection: LayoutDirection = {
  isRightToLeft: I18nManager.isRTL,

  setRightToLeft(isRightToLeft) {
    // forceRTL(false) alone leaves the layout mirrored on a right-to-left device.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },

  // DevSettings.reload() does nothing in a release build.
  restartApp: () => reloadAppAsync(),
};
