export const bondsScript = ``;
