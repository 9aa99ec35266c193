import { enterText, getButton, pressButton, pressTab } from '../support/preview';
import { defineScenario, scrollDown } from './scenario';

defineScenario('journal timeline and dishes', { diary: 'demo' }, async (page, capture) => {
  await pressTab(page, 'Journal');
  await getButton(page, /Harbour Noodle Bar · \d/).waitFor();
  await capture('journal-timeline');
  await scrollDown(page, 900);
  await capture('journal-timeline-scrolled');
  await pressTab(page, 'Dishes');
  await capture('journal-dishes');
  await pressButton(page, 'Avoid');
  await capture('journal-dishes-avoid');
  await pressButton(page, 'Log a visit');
  await capture('log-visit');
  await enterText(page, 'Search or name a place', 'bar');
  await capture('log-visit-matches');
  await enterText(page, 'Search or name a place', 'The Copper Kettle');
  await capture('log-visit-new-place');
  await enterText(page, 'Search or name a place', 'Very long name '.repeat(10));
  await capture('log-visit-long-name');
});

defineScenario('journal insights', { diary: 'demo' }, async (page, capture) => {
  await pressTab(page, 'Journal');
  await pressTab(page, 'Insights');
  await pressButton(page, /^Year, /);
  await capture('journal-insights-years');
  await pressButton(page, String(new Date().getFullYear() - 1));
  await capture('journal-insights');
  await pressButton(page, /^Chart shows/);
  await capture('journal-insights-chart-menu');
  await pressButton(page, 'Visits');
  await pressButton(page, /^Show as a/);
  await capture('journal-insights-alternative');
  await scrollDown(page, 800);
  await capture('journal-insights-scrolled');
  await scrollDown(page);
  await capture('journal-insights-bottom');
});

for (const diary of ['empty', 'single', 'extreme']) {
  defineScenario(`journal of the ${diary} diary`, { diary }, async (page, capture) => {
    await pressTab(page, 'Journal');
    await capture(`journal-${diary}-timeline`);
    await pressTab(page, 'Dishes');
    await capture(`journal-${diary}-dishes`);
    if (diary === 'single') {
      await pressButton(page, 'Avoid');
      await capture('journal-dishes-no-match');
    }
    await pressTab(page, 'Insights');
    await capture(`journal-${diary}-insights`);
    if (diary !== 'empty') {
      await scrollDown(page);
      await capture(`journal-${diary}-insights-bottom`);
    }
    await pressTab(page, 'Timeline');
    await pressButton(page, 'Log a visit');
    await capture(`log-visit-${diary}`);
  });
}
