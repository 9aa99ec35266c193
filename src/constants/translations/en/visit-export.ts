export const visitExport = { title: 'Export visits' };
