import { defineScenario } from './scenario';

defineScenario('places', { diary: 'demo' }, async (_page, capture) => {
  await capture('places');
});
