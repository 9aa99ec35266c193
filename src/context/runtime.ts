import { createContext, use } from 'react';

import type { AppDependencies } from '@/adapters/app-dependencies';
import type { Database } from '@/database/database';

/** The injected dependencies and the open database. */
export interface Runtime extends AppDependencies {
  database: Database;
}

/** The part of the runtime that services need. It loads without React Native. */
export type ServiceContext = Pick<
  Runtime,
  'database' | 'files' | 'computeSha256' | 'createId' | 'getNow'
>;

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}
