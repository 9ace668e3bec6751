export const statementsScript = ``;
