import { describe, expect, test } from 'vitest';
import { fromOwnNetwork, newAddress } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

describe.each(['٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'])('typed with the digits %s', (digits) => {
  const typed = (text) => text.replace(/\d/g, (digit) => digits[digit]);

  test('a code signs in', async () => {
    const email = newAddress();
    await server.nobody.call('POST /auth/code', { email }, fromOwnNetwork());
    const code = typed(server.codeFor(email));
    const { user } = await server.nobody.ok('POST /auth/verify', { email, code, role: 'seeker' });
    expect(user.email).toBe(email);
  });

  test.each(['04109', '04109 Leipzig', '1220 Wien'])('"%s" is the same place', async (query) => {
    const find = (query) => server.nobody.ok('POST /places/geocode', { query });
    expect(await find(typed(query))).toEqual(await find(query));
  });
});
