import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { createPhoneDependencies, type AppDependencies } from '@/adapters/app-dependencies';
import { createFileStore } from '@/adapters/file-store';
import { MapView } from '@/adapters/MapView';
import { App } from '@/App';

const DIARY_NAME = 'diary';

const dependencies: AppDependencies = {
  ...createPhoneDependencies(DIARY_NAME, createFileStore(DIARY_NAME)),
  // Android crashes when a map mounts without an API key.
  MapView: Constants.expoConfig?.extra?.hasGoogleMapsApiKey ? MapView : null,
};

registerRootComponent(() => createElement(App, { dependencies }));
