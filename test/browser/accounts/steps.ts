import { expect, type TestPhone } from '../support';

export const UNREACHABLE_MESSAGE = 'Cannot reach the server. Check your connection and try again.';
export const NEW_PASSWORD = 'a brand new password';

export function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

export async function expectHome(phone: TestPhone): Promise<void> {
  await expect(phone.page.getByTestId('sales-today')).toBeVisible();
}

export async function expectSetup(phone: TestPhone): Promise<void> {
  await expect(phone.field('Shop name')).toBeVisible();
}

/** The next request to `path` reaches the server, but its response is lost. */
export async function dropNextReply(phone: TestPhone, path: string): Promise<void> {
  await phone.page.route(
    `**${path}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}
