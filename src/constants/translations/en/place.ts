export const place = { title: 'Places' };
