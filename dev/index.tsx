// NativeWind's web runtime reads this style sheet when it starts.
import '@/theme/global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { DependenciesContext } from '@/infrastructure/dependencies';

import { createDevDependencies } from './createDevDependencies';
import { simulateFontScale } from './simulateFontScale';

const query = new URLSearchParams(location.search);
const dependencies = createDevDependencies(query);
const routeContext = require.context('../src/app');

simulateFontScale(Number(query.get('fontScale') ?? 1));

function DevApp(): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <ExpoRoot context={routeContext} />
    </DependenciesContext>
  );
}

registerRootComponent(DevApp);
