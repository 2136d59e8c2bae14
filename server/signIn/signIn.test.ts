import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { apiClient } from '../testing/apiClient';
import { describeBackend, freshEmail } from '../testing/backend';
import { startTestServer } from '../testing/testServer';
import { tempFolder } from '../testing/folders';
import { locateDatabase } from '../database/location';
import { startMailSink } from '../testing/mailSink';
import { createCourier } from './courier';
import { chooseDelivery } from './delivery';

const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();
const wrong = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describeBackend((backend) => {
  /** Takes turns between the two servers. */
  function anyone(turn: number) {
    const client = apiClient(turn % 2 ? backend.twinUrl : backend.url);
    client.headers['x-forwarded-for'] = `192.0.2.${place}`;
    return client;
  }
  /** Where the next requests seem to come from. */
  let place = 1;
  beforeEach(() => void (place = 1));
  const request = (email: string, turn = 0) =>
    anyone(turn).attempt('requestCode', { body: { email } });
  const verify = (email: string, code: string, turn = 1) =>
    anyone(turn).attempt('verifyCode', { body: { email, code } });
  const atOnce = <T>(count: number, send: (turn: number) => Promise<T>) =>
    Promise.all(Array.from({ length: count }, (_, turn) => send(turn)));

  async function mailedCode(email: string, typed = email) {
    const inbox = () => backend.mail.messages.filter(({ to }) => to === email);
    const earlier = inbox().length;
    expect(await request(typed)).toEqual({ status: 200, json: { delivery: 'email' } });
    const { text } = await vi.waitUntil(() => inbox()[earlier], 30_000);
    return /code is (\d{6})/.exec(text)![1];
  }

  const passMinutes = (minutes: number) =>
    backend.db
      .updateTable('rateWindows')
      .set((eb) => ({ expiresAtMs: eb('expiresAtMs', '-', minutes * 60_000) }))
      .execute();
  const newEngineer = async () => (await backend.newOrganisation()).engineer;
  beforeEach(async () => void (await backend.db.deleteFrom('rateWindows').execute()));

  it('signs in with a mailed code, however the address and code are typed', async () => {
    const { email, userId, orgId } = await newEngineer();
    const code = await mailedCode(email, ` ${email.toUpperCase()}\n`);
    const { json } = await verify(email.replace('@', ' @'), `${code.slice(0, 3)} ${code.slice(3)}`);
    const account = { member: { userId, orgId, email, role: 'engineer' }, orgName: 'Northwind' };
    expect(json).toEqual({ ...account, token: expect.any(String) });
    expect(await apiClient(backend.url, json.token).call('whoAmI')).toEqual(account);
  });

  it('stores neither code nor token as they are', async () => {
    const { email } = await newEngineer();
    const code = await mailedCode(email);
    const codes = await backend.db.selectFrom('signInCodes').selectAll().execute();
    expect(codes.flatMap(Object.values)).not.toContain(code);
    const { token } = (await verify(email, code)).json;
    const tokens = await backend.db.selectFrom('tokens').selectAll().execute();
    expect(JSON.stringify(tokens)).not.toContain(token);
  });

  it('treats a stranger as a member in every reply, and mails them nothing', async () => {
    const [stranger, { email }] = [freshEmail(), await newEngineer()];
    const transcript = async (address: string) => {
      const replies = [];
      for (let turn = 0; turn < 6; turn++) replies.push(await request(address, turn));
      return [...replies, await verify(address, '000000')];
    };
    const strangers = await transcript(stranger);
    expect(strangers).toEqual(await transcript(email));
    expect(strangers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200, 429, 400]);
    expect(strangers[5].json.message).toContain('15 minutes');
    await vi.waitUntil(() => backend.mail.messages.some(({ to }) => to === email), 30_000);
    expect(backend.mail.messages.map(({ to }) => to)).not.toContain(stranger);
  });

  it('gives the same reply when the mail is turned away, and goes on', async () => {
    const { manager } = await backend.newOrganisation();
    await manager.call('addMember', { body: { email: 'bounce@example.com', role: 'engineer' } });
    expect((await request('bounce@example.com')).status).toBe(200);
    expect((await verify(manager.email, await mailedCode(manager.email))).status).toBe(200);
  });

  it('lets one of several racing requests use a code', async () => {
    const { email } = await newEngineer();
    const code = await mailedCode(email);
    const replies = await atOnce(4, (turn) => verify(email, code, turn));
    expect(statusesOf(replies)).toEqual([200, 400, 400, 400]);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once, answers the right code with %i', async (tries, status) => {
    const { email } = await newEngineer();
    const code = await mailedCode(email);
    await atOnce(tries, (turn) => verify(email, wrong(code), turn));
    expect((await verify(email, code)).status).toBe(status);
  });

  it("refuses a code that was replaced, is another's, or is over 10 minutes old", async () => {
    const { manager, engineer } = await backend.newOrganisation();
    const replaced = await mailedCode(engineer.email);
    const code = await mailedCode(engineer.email);
    expect((await verify(engineer.email, replaced)).status).toBe(400);
    expect((await verify(manager.email, code)).status).toBe(400);
    await backend.db
      .updateTable('signInCodes')
      .set((eb) => ({ expiresAtMs: eb('expiresAtMs', '-', 600_000) }))
      .execute();
    expect((await verify(engineer.email, code)).status).toBe(400);
  });

  it('holds its limits across servers, and lifts them when their time is up', async () => {
    const email = freshEmail();
    for (let round = 0; round < 2; round++) {
      const replies = await atOnce(7, (turn) => request(email, turn));
      expect(statusesOf(replies)).toEqual([200, 200, 200, 200, 200, 429, 429]);
      await passMinutes(15);
    }
    expect((await request(email)).json.message).toContain('24 hours');
    await passMinutes(24 * 60);
    expect((await request(email)).status).toBe(200);
  });

  it("lets a stranger neither use up a member's codes nor replace or spoil one", async () => {
    const { email } = await newEngineer();
    const code = await mailedCode(email);
    place = 2;
    await atOnce(6, (turn) => verify(email, wrong(code), turn));
    expect((await verify(email, code)).status).toBe(400);
    expect(statusesOf(await atOnce(6, (turn) => request(email, turn)))).toContain(429);
    place = 1;
    expect((await verify(email, wrong(code))).status).toBe(400);
    expect((await verify(email, code)).status).toBe(200);
    place = 3;
    expect((await request(email)).status).toBe(200);
  });

  it('takes a code from a phone whose IP address has changed', async () => {
    const { email } = await newEngineer();
    const code = await mailedCode(email);
    place = 2;
    expect((await verify(email, code)).status).toBe(200);
  });

  it('bounds the codes that many clients ask for, but not where the member is known', async () => {
    const { email } = await newEngineer();
    await verify(email, await mailedCode(email));
    for (place = 2; place < 12; place++) {
      const replies = await atOnce(5, (turn) => request(email, turn));
      expect(statusesOf(replies)).toEqual([200, 200, 200, 200, 200]);
    }
    expect((await request(email)).status).toBe(429);
    place = 1;
    expect((await request(email)).status).toBe(200);
  });

  it('limits one client that guesses at many addresses', async () => {
    for (let round = 0; round < 10; round++) {
      await atOnce(20, (turn) => verify(freshEmail(), '000000', turn));
    }
    expect((await verify(freshEmail(), '000000')).status).toBe(429);
  });

  it('ends a token at sign-out, on every server, and after 30 days', async () => {
    const { manager, engineer } = await backend.newOrganisation();
    await engineer.call('signOut');
    expect((await engineer.twin.attempt('whoAmI')).status).toBe(401);
    const passDays = (days: number) =>
      backend.db
        .updateTable('tokens')
        .set((eb) => ({ expiresAtMs: eb('expiresAtMs', '-', days * 86_400_000) }))
        .execute();
    await passDays(29);
    expect((await manager.attempt('whoAmI')).status).toBe(200);
    await passDays(1);
    expect((await manager.attempt('whoAmI')).status).toBe(401);
  });

  it("ends a removed member's code and tokens, which stay ended if they return", async () => {
    const { manager, engineer } = await backend.newOrganisation();
    const { email, userId } = engineer;
    const code = await mailedCode(email);
    await manager.call('removeMember', { params: { id: userId } });
    expect((await verify(email, code)).status).toBe(400);
    const returned = await manager.call('addMember', { body: { email, role: 'manager' } });
    expect(returned).toMatchObject({ userId, role: 'manager' });
    expect((await engineer.attempt('whoAmI')).status).toBe(401);
  });
});

it('says what is missing when it has no way to send a code', async () => {
  const api = { database: locateDatabase(tempFolder(), {}), delivery: chooseDelivery({}, false) };
  const { url } = await startTestServer({ api });
  const reply = await apiClient(url).attempt('requestCode', { body: { email: freshEmail() } });
  expect(reply).toEqual({ status: 503, json: { message: expect.stringContaining('SMTP_URL') } });
});

it('sends no code to a mail server on another machine that offers no TLS', async () => {
  const mail = await startMailSink();
  const logged = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => logged.mockRestore());
  onTestFinished(mail.stop);
  const env = { SMTP_URL: mail.url.replace('127.0.0.1', 'mail.example'), SMTP_FROM: 'a@b.example' };
  const { smtpUrl, from } = chooseDelivery(env, true) as { smtpUrl: string; from: string };
  expect(from).toBe('a@b.example');

  // The settings chosen for another machine, aimed back at the sink.
  const courier = createCourier({ smtpUrl: smtpUrl.replace('mail.example', '127.0.0.1'), from });
  courier.send('member@example.com', '123456');
  const [complaint] = await vi.waitUntil(() => logged.mock.calls[0], 30_000);
  expect(complaint).toContain('STARTTLS');
  expect(complaint).not.toContain('123456');
  expect(mail.messages).toEqual([]);
});

it.each(['mail.example', 'https://user:secret@mail.example', 'smtp://'])(
  'refuses the SMTP_URL %s without repeating it',
  (SMTP_URL) => {
    expect(() => chooseDelivery({ SMTP_URL }, false)).toThrow(/^SMTP_URL must look like [^ ]+org$/);
  },
);
