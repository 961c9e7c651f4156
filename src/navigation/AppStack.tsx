import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FormatterProvider } from '../hooks/useFormatter';
import { BackupRestoreScreen } from '../screens/backup/BackupRestoreScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { useTheme } from '../theme/ThemeProvider';
import type { StackParams } from './routes';

export const Stack = createNativeStackNavigator<StackParams>();

interface AppStackProps {
  currencyCode: string;
  /** Stack.Screen elements. The first is the initial screen. */
  children: ReactNode;
}

/** A stack of `children` and the screens that are reachable with or without an open ledger. */
export function AppStack({ currencyCode, children }: AppStackProps): ReactNode {
  const { colors, scheme, isRightToLeft } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <FormatterProvider currencyCode={currencyCode}>
      <NavigationContainer
        theme={theme}
        direction={isRightToLeft ? 'rtl' : 'ltr'}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {children}
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="BackupRestore" component={BackupRestoreScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </FormatterProvider>
  );
}
