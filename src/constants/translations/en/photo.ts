export const photo = { title: 'Photos' };
