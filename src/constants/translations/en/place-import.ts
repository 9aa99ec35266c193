export const placeImport = { title: 'Import places' };
