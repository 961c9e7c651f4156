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
  const retryLaunch = (): Promise<void> => dispatch(launchLedger());

  switch (status) {
    case 'opening':
      return <OpeningScreen />;
    case 'open':
      return <LedgerNavigator />;
    case 'newerDataVersion':
      return <LaunchFailureScreen reason={status} onRetry={retryLaunch} />;
    case 'missing':
    case 'locked':
    case 'failed':
      return (
        <AppStack key={status} currencyCode={deviceLocale.currencyCode}>
          {status === 'missing' && (
            <Stack.Screen name="Setup" component={SetupScreen} />
          )}
          {status === 'locked' && (
            <Stack.Screen name="Recovery" component={RecoveryScreen} />
          )}
          {status === 'failed' && (
            <Stack.Screen name="LaunchFailure">
              {({ navigation }) => (
                <LaunchFailureScreen
                  reason={status}
                  onRetry={retryLaunch}
                  onImportBackup={() => navigation.navigate('BackupRestore')}
                />
              )}
            </Stack.Screen>
          )}
        </AppStack>
      );
  }
}
