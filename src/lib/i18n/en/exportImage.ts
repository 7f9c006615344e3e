export const exportImage = {};
