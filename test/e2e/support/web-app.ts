import { fileURLToPath } from 'node:url';

export const WEB_APP_DIRECTORY = fileURLToPath(new URL('../../../web/dist', import.meta.url));

/** Loads `path` under `/app/` with empty storage, signed in as `user` unless it is null. */
export async function loadApp(page, environment, user, path) {
  await page.goto(`${environment.apiUrl}/health`);
  await page.evaluate(
    (tokens) => {
      localStorage.clear();
      sessionStorage.clear();
      if (tokens) sessionStorage.setItem('bekal.tokens', JSON.stringify(tokens));
    },
    await user?.createTokens(),
  );
  await page.goto(`${environment.apiUrl}/app/${path}`);
}
