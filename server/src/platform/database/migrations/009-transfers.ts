export const transfersScript = ``;
