export const visit = { title: 'Visit' };
