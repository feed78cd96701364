import { type FullConfig, request } from '@playwright/test';

const COLD_COMPILE_TIMEOUT_MS = 600_000;

/** Requests the preview's bundle once, so that no test's timeout includes Metro's first compilation. */
export default async function compileBundle(config: FullConfig) {
  const client = await request.newContext({ baseURL: config.projects[0]!.use.baseURL, failOnStatusCode: true });
  const html = await (await client.get('/')).text();
  await client.get(/src="(\/dev\/index\.bundle[^"]*)"/.exec(html)![1]!, { timeout: COLD_COMPILE_TIMEOUT_MS });
  await client.dispose();
}
