import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import { LaunchFailureScreen } from '../screens/recovery/LaunchFailureScreen';
import { OpeningScreen } from '../screens/recovery/OpeningScreen';
import { RecoveryScreen } from '../screens/recovery/RecoveryScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { launchLedger } from '../store/ledgerLifecycle';
import { AppStack, Stack } from './AppStack';
import { LedgerNavigator } from './LedgerNavigator';

export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(state => state.ledgerStatus);
  const { deviceLocale } = useServices();

  switch (status) {
    case 'opening':
      return <OpeningScreen />;
    case 'open':
      return <LedgerNavigator />;
    case 'missing':
    case 'locked':
      return (
        <AppStack key={status} currencyCode={deviceLocale.currencyCode}>
          {status === 'missing' ? (
            <Stack.Screen name="Setup" component={SetupScreen} />
          ) : (
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
          )}
        </AppStack>
      );
    case 'newerDataVersion':
    case 'failed':
      return (
        <LaunchFailureScreen
          reason={status}
          onRetry={() => dispatch(launchLedger())}
        />
      );
  }
}
