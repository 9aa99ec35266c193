import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { AppDependencies } from '@/adapters/app-dependencies';
import { FailureScreen } from '@/components/FailureScreen';
import { strings } from '@/constants/translations/en';
import { AppearanceContext, SettingsContext } from '@/context/preferences';
import { RuntimeContext, type Runtime } from '@/context/runtime';
import { NewerSchemaError } from '@/database/migrations';
import { openDatabase } from '@/database/open-database';
import { readSettings } from '@/database/settings-repository';
import { DIARY_QUERY_KEY } from '@/hooks/useDiaryQuery';
import { deleteStaleFiles } from '@/modules/photo-module/services/file-cleanup-service';

interface DiaryProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Opens the database once, then provides the runtime and the settings. */
export function DiaryProvider({ dependencies, children }: DiaryProviderProps): ReactElement | null {
  const queryClient = useQueryClient();
  const getRuntime = (): Promise<Runtime> => ensureRuntime(queryClient, dependencies);
  const { data, error, refetch } = useQuery({
    queryKey: [DIARY_QUERY_KEY, 'settings'],
    async queryFn() {
      const runtime = await getRuntime();
      return { runtime, settings: await readSettings(runtime.database) };
    },
  });

  const isSettled = data !== undefined || error !== null;
  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  const appearance = data?.settings.appearance ?? 'system';
  useEffect(() => dependencies.setNativeAppearance(appearance), [dependencies, appearance]);

  if (!data)
    return error && <FailureScreen {...describeOpenError(error)} onRetry={() => void refetch()} />;
  return (
    <RuntimeContext value={data.runtime}>
      <SettingsContext value={data.settings}>
        <AppearanceContext value={appearance}>{children}</AppearanceContext>
      </SettingsContext>
    </RuntimeContext>
  );
}

/** Caches the first successful open for the life of the app. */
function ensureRuntime(queryClient: QueryClient, dependencies: AppDependencies): Promise<Runtime> {
  return queryClient.fetchQuery({
    queryKey: ['runtime'],
    queryFn: () => startRuntime(dependencies),
    gcTime: Infinity,
  });
}

async function startRuntime(dependencies: AppDependencies): Promise<Runtime> {
  const launchedAt = dependencies.getNow();
  const { database, wasCreated } = await openDatabase(
    await dependencies.openConnection(),
    dependencies.locale.regionCurrency,
  );
  const runtime = { ...dependencies, database };
  // A new database refers to no file, so it cannot tell which are stale. Start-up does not wait.
  if (!wasCreated) void Promise.allSettled([deleteStaleFiles(runtime, launchedAt)]);
  return runtime;
}

function describeOpenError(error: Error): { title: string; message: string } {
  const { errors } = strings.common;
  return error instanceof NewerSchemaError
    ? {
        title: errors.newerTitle,
        message: errors.formatNewerMessage(error.storedVersion, error.supportedVersion),
      }
    : { title: errors.openTitle, message: errors.openMessage };
}
