export const goldScript = ``;
