export const preparation = {};
