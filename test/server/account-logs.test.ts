import { expect, onTestFinished, test, vi } from 'vitest';

import { OPENID_CLIENTS } from '@/dev/openid-stand-in';
import { OPENID_SERVER_OPTIONS, OpenIdClient, createGmailAddress } from '@/test/support/openid-client';
import { startTestServer } from '@/test/support/server';

test('the debug log of provider sign-in and account routes holds no secrets or addresses', async () => {
  // pino writes through `process.stdout.write` if it was replaced before the logger is created.
  const stdoutSpy = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => stdoutSpy.mockRestore());
  const server = await startTestServer({
    ...OPENID_SERVER_OPTIONS,
    settings: { ...OPENID_CLIENTS, logLevel: 'debug' },
  });
  onTestFinished(() => server.close());
  const client = new OpenIdClient(server);
  const [email, password, wrongPassword] = [createGmailAddress(), 'a secret password', 'a mistyped password'];

  const failedRelay = await client.startRelay('google');
  await client.sendCallback(failedRelay, { ...(await client.authorize(failedRelay)), code: 'unknown-code' });
  const relay = await client.completeRelay('google', { email });
  const { idToken } = (await client.exchangeCode(relay)).body;
  const { body: session } = await client.createSession({ provider: 'google', idToken, nonce: relay.nonce });
  const code = await server.requestCode(email);
  await server.call('POST', '/account/password', { code, password }, session.token);
  await server.call('POST', '/account/deletion', { currentPassword: wrongPassword }, session.token);
  await server.call('POST', '/account/deletion', { currentPassword: password }, session.token);
  await server.call('GET', `/account/deletion/${session.uid}`);

  const log = stdoutSpy.mock.calls.map(([chunk]) => chunk).join('');
  expect(log).toContain('token exchange failed');
  expect(log).toContain('/account/deletion');
  const relaySecrets = ['unknown-code', relay.code, relay.codeVerifier, relay.nonce, relay.state, idToken];
  const accountSecrets = [email, password, wrongPassword, session.token, session.refreshToken, session.uid];
  const secrets = [...relaySecrets, ...accountSecrets, `"${code}"`, OPENID_CLIENTS.google.clientSecret];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
