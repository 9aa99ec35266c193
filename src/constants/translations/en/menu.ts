export const menu = { title: 'Menu Memory' };
