export const foods = {};
