export const workout = { notFound: 'This workout no longer exists.' };
