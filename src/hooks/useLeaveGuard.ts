import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isRemovalBlocked: boolean;
  confirmLeaving(): void;
  cancelLeaving(): void;
  /** Lets every later navigation leave the screen without a confirmation. */
  release(): void;
}

/** Blocks the back button, the back swipe and any other removal of the screen while `isActive`. */
export function useLeaveGuard(isActive: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isActive, ({ data }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    isRemovalBlocked: blockedAction !== null,
    confirmLeaving() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeaving: () => setBlockedAction(null),
    release() {
      isReleasedRef.current = true;
    },
  };
}
