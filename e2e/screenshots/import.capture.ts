import { chooseFiles, enterText, getText, pressButton, pressTab } from '../support/preview';
import { defineScenario, scrollDown } from './scenario';

const MIXED_FILE = `Name;Cuisine;Address;Latitude;Longitude;Website;Visited;Notes
Osteria Dieci;Italian;Via Esempio 10, Roma;41,8986;12,4768;;yes;Cacio e pepe
麺処 海;Ramen;2 Chome Example, Tokyo;;;;;Ticket machine, cash only
Chez Margaux;French;3 Rue Exemple, Lyon;457,64;4,8357;;;
${'The Very Long Name Tea Rooms '.repeat(5)};Café;;;;;;
Tasca Azul;Portuguese;Largo do Exemplo 2, Lisboa;;;ask at the bar;;
Pão Quente;Bakery;;;;;;
;;;38,7101;-9,1402;;;Grilled sardines
;;;;;https://maps.app.goo.gl/Example123;;
Harbour Noodle Bar;;;;;;;
Pão Quente;;;;;;;Custard tarts
;;;;;;;Somewhere near the river
Bar Sol;Spanish;;;;;;tapas;vermouth`;

function createFile(name, content) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
}

async function openImport(page) {
  await pressTab(page, 'Settings');
  await pressButton(page, 'Import places');
}

defineScenario('import guide', {}, async (page, capture) => {
  await pressTab(page, 'Settings');
  await pressButton(page, 'Export visits');
  await capture('export-no-visits');
  await getText(page, /^No visits to export/).waitFor({ state: 'hidden' });
  await pressButton(page, 'Import places');
  await capture('import-guide');
  await pressTab(page, 'Mapstr');
  await capture('import-guide-mapstr');
  await pressTab(page, 'Spreadsheet');
  await scrollDown(page);
  await capture('import-guide-spreadsheet');
  const latin1Bytes = Buffer.from('Name\nCafé', 'latin1');
  await chooseFiles(page, 'Choose a file', createFile('places.csv', latin1Bytes));
  await capture('import-error');
});

defineScenario('import review', { diary: 'demo' }, async (page, capture) => {
  await openImport(page);
  await chooseFiles(page, 'Choose a file', createFile('Places to try.csv', MIXED_FILE));
  await page.getByRole('checkbox', { name: /^麺処/ }).click();
  await capture('import-new');
  await pressTab(page, 'To name 2');
  await pressButton(page, 'Add a name for 38.7101, -9.1402');
  await enterText(page, 'Name', 'Casa da Sardinha');
  await capture('import-name');
  await pressButton(page, 'Done');
  await capture('import-unnamed');
  await pressTab(page, 'Saved 1');
  await capture('import-saved');
  await pressTab(page, 'Skipped 3');
  await capture('import-skipped');
  await pressButton(page, 'Back');
  await capture('import-discard');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Add 6 places');
  await getText(page, '6 places added').waitFor();
  await capture('import-done');
  await pressButton(page, 'Import another file');
  await chooseFiles(
    page,
    'Choose a file',
    createFile('Again.csv', 'Name\nOsteria Dieci\nPão Quente'),
  );
  await capture('import-nothing-new');
});
