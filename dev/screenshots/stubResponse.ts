import type { AppDriver } from '../browser/AppDriver';

/** Answers the next request for `path` with `json`, for a state that the sample data lacks. */
export async function stubResponse(app: AppDriver, path: string, json: object): Promise<void> {
  await app.page.route(
    (url) => url.pathname === path,
    (route) => route.fulfill({ json }),
    { times: 1 },
  );
}
