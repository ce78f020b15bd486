export const bodyweight = {};
