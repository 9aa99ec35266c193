import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createPhoneDependencies, type AppDependencies } from '@/adapters/app-dependencies';
import { createFileStore } from '@/adapters/file-store';
import { App } from '@/App';

const DIARY_NAME = 'diary';

const dependencies: AppDependencies = {
  ...createPhoneDependencies(DIARY_NAME, createFileStore(DIARY_NAME)),
};

registerRootComponent(() => createElement(App, { dependencies }));
