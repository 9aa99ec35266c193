import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { FailureScreen } from '@/components/FailureScreen';
import { FeedbackProvider } from '@/components/FeedbackProvider';
import { strings } from '@/constants/translations/en';
import { DiaryProvider } from '@/navigation/DiaryProvider';
import { RootNavigator } from '@/navigation/RootNavigator';

interface AppProps {
  dependencies: AppDependencies;
}

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

void preventAutoHideAsync();

export function App({ dependencies }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="light" />
            <DiaryProvider dependencies={dependencies}>
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <FeedbackProvider>
                  <RootNavigator />
                </FeedbackProvider>
              </ErrorBoundary>
            </DiaryProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { renderTitle, renderMessage } = strings.common.errors;
  return <FailureScreen title={renderTitle} message={renderMessage} onRetry={resetErrorBoundary} />;
}

/** Reads are local: they need no network, change only through a write and are cheap to repeat. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}
