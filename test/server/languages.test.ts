import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import * as catalogs from '@/core/locales';
import { fillIn } from '@/core/wording';
import { startTestServer, uniqueEmail, type TestServer, type TestUser } from '@/test/support/server';
import { customer } from '@/test/support/server-writes';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function findMail(email: string) {
  return server.mails.find(({ to }) => to === email);
}

describe.each(Object.entries(catalogs))('in %s', (language, messages) => {
  let owner: TestUser;
  beforeAll(async () => {
    owner = await server.openShop({ name: 'Corner Shop', language });
    await server.setPremium(owner.email);
  });

  test('the code mail uses the requested language', async () => {
    const email = uniqueEmail();
    await server.call('POST', '/auth/code', { email, language });
    const code = await server.mailedCode(email);

    expect(findMail(email)).toMatchObject({
      subject: messages.mail.code.subject,
      text: expect.stringContaining(fillIn(messages.mail.code.body, { code, minutes: 15 })),
    });
  });

  test("the invitation mail uses the business's language", async () => {
    const { email } = await owner.invite();
    const params = { shop: 'Corner Shop', code: await server.invitationCode(email), days: 14 };

    expect(findMail(email)).toMatchObject({
      subject: fillIn(messages.mail.invitation.subject, params),
      text: expect.stringContaining(fillIn(messages.mail.invitation.body, params)),
    });
  });

  test("the statement page uses the business's language, not the browser's", async () => {
    const ada = customer();
    await owner.save(ada);
    const { url } = (await owner.call<{ url: string }>('POST', `/customers/${ada.data.id}/link`)).body;

    const { text } = await request(server.url).get(new URL(url).pathname).set('Accept-Language', 'en');

    expect(text).toContain(`<html lang="${language}"`);
    expect(text).toContain(messages.statement.standing.settled);
  });

  test("the page of an unknown statement link uses the browser's language", async () => {
    const { text } = await request(server.url).get('/s/unknown').set('Accept-Language', language);

    expect(text).toContain(messages.statement.notFound.title);
  });
});
