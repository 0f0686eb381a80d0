import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Tinted } from '@/components/ui/tinted';
import { useStartUp } from '@/hooks/use-start-up';
import { queryClient } from '@/lib/api/query-client';
import { translator } from '@/lib/text/translator';
import { Entrance } from '@/navigation/Entrance';

export function App(): ReactElement {
  const isStarted = useStartUp();
  const isDark = useColorScheme() === 'dark';
  return (
    <QueryClientProvider client={queryClient}>
      <I18nextProvider i18n={translator}>
        <SafeAreaProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Tinted className="flex-1 bg-background">{isStarted && <Entrance />}</Tinted>
        </SafeAreaProvider>
      </I18nextProvider>
    </QueryClientProvider>
  );
}
