export const autoFundingScript = ``;
