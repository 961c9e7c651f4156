import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

export function ThemedStatusBar(): ReactNode {
  const { scheme } = useTheme();
  return (
    <StatusBar
      barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
    />
  );
}
