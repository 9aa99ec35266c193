import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createDevDependencies } from './dev-dependencies';

const dependencies = createDevDependencies();

registerRootComponent(() => <App dependencies={dependencies} />);
