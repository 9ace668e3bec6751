export const employmentScript = ``;
