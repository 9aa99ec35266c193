import { enterText, pressButton, pressTab } from '../support/preview';
import { defineScenario, scrollDown } from './scenario';

defineScenario('settings', { diary: 'demo' }, async (page, capture) => {
  await pressTab(page, 'Settings');
  await capture('settings');
  await pressButton(page, 'Currency, GBP');
  await capture('settings-currency');
  await pressButton(page, 'Close');
  await pressButton(page, 'Tip, 12.5%');
  await enterText(page, 'Tip percentage', '120');
  await pressButton(page, 'Save');
  await capture('settings-tip-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Appearance, System');
  await capture('settings-appearance');
  await pressButton(page, 'Close');
  await scrollDown(page);
  await capture('settings-bottom');
});

defineScenario('unreadable database', { database: 'unreadable' }, async (_page, capture) => {
  await capture('database-error');
});
