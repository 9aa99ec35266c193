import { buildItem, buildPlace, buildVisit } from '@dev/diaries/record-builders';
import { openNewVisit, startItem } from '@test/support/diary-steps';
import { enterText, pressButton, renderApp } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

/** A host element gets a new props object whenever its component renders it again. */
const getProps = (labels) => labels.map((label) => screen.getByLabelText(label).props);

async function listRenderedLabels(typedLabel, otherLabels) {
  // The first keystroke makes the form dirty, which the editor itself observes.
  await enterText(typedLabel, '4');
  const oldProps = getProps(otherLabels);
  await enterText(typedLabel, '40');
  const newProps = getProps(otherLabels);
  return otherLabels.filter((_label, index) => oldProps[index] !== newProps[index]);
}

test.each(['Notes', 'Bill', 'Dish or drink'])(
  'typing in %s re-renders no other part of the Visit Editor',
  async (label) => {
    await renderApp({ places: [buildPlace()], visits: [buildVisit()], items: [buildItem()] });
    await openNewVisit();
    await startItem('Soup');
    const otherLabels = ['Food', 'Notes', 'Bill', 'Add photo', 'Save visit'].filter(
      (other) => other !== label,
    );

    expect(await listRenderedLabels(label, otherLabels)).toEqual([]);
  },
);

test('typing a name re-renders no other field of the Place Editor', async () => {
  await renderApp();
  await pressButton('Add place');

  expect(await listRenderedLabels('Name', ['Cuisine', 'Address', 'Save place'])).toEqual([]);
});
