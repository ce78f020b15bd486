export const routines = {};
