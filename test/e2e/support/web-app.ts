import { fileURLToPath } from 'node:url';

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../../web/dist', import.meta.url));

/** Loads `path` under `/app/`, signed in as `user` unless it is null. */
export async function loadApp(page, environment, user, path) {
  if (user) {
    await page.goto(`${environment.apiUrl}/health`);
    await page.evaluate(
      (tokens) => sessionStorage.setItem('bekal.tokens', tokens),
      JSON.stringify(await user.createTokens()),
    );
  }
  await page.goto(`${environment.apiUrl}/app/${path}`);
}
