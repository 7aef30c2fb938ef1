import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LOGO_LIMITS } from '@/domain/limits';
import { aPicture, uploadLogo } from '@/server/testing/images';
import { newEmployer, signIn } from '@/server/testing/people';
import { testServer } from '@/server/testing/test-server';

const server = testServer();

const fetchLogo = (upload) => server.nobody.call(`GET ${upload.body.logoUrl}`);

test.each(['jpeg', 'png', 'webp'])(
  'a %s photo comes back small, upright and without its metadata',
  async (format) => {
    const photo = await aPicture(800, 400)
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Artist: 'Quirin' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 20/1 0/1' },
      })
      .toFormat(format)
      .toBuffer();
    expect(photo.includes('Quirin')).toBe(true);

    const { body, headers } = await fetchLogo(await uploadLogo(await newEmployer(server), photo));
    const { width, height, exif, icc } = await sharp(body).metadata();
    expect({ width, height, exif, icc }).toEqual({ width: 192, height: 384 });
    expect([headers.get('content-type'), body.includes('Quirin')]).toEqual(['image/webp', false]);
  },
);

test.each([
  ['an empty file', 'bad_image', () => Buffer.alloc(0)],
  ['a page', 'bad_image', () => Buffer.from('<html><script>1</script></html>')],
  [
    'an SVG',
    'bad_image',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a GIF', 'bad_image', () => aPicture().gif().toBuffer()],
  ['half a JPEG', 'bad_image', async () => (await aPicture(600).jpeg().toBuffer()).subarray(0, 900)],
  ['too many pixels', 'bad_image', () => aPicture(5001, 5000).png({ compressionLevel: 1 }).toBuffer()],
  ['too many bytes', 'too_large', () => Buffer.alloc(LOGO_LIMITS.bytes + 1)],
])('%s is refused as %s, and the logo stays', async (_what, code, makeFile) => {
  const employer = await newEmployer(server);
  const first = await uploadLogo(employer);
  expect(await uploadLogo(employer, await makeFile())).toMatchObject({ code });
  expect(await fetchLogo(first)).toMatchObject({ status: 200 });
});

test('a replaced or removed logo is gone', async () => {
  const employer = await newEmployer(server);
  const [first, second] = [await uploadLogo(employer), await uploadLogo(employer)];
  expect([await fetchLogo(first), await fetchLogo(second)]).toMatchObject([{ status: 403 }, { status: 200 }]);
  expect(await employer.ok('DELETE /me/company/logo')).toMatchObject({ logoUrl: null });
  expect(await fetchLogo(second)).toMatchObject({ status: 403 });
});

test('a logo needs a company', async () => {
  expect(await uploadLogo(await signIn(server, 'employer'))).toMatchObject({ code: 'company_required' });
});

test('one user can make the server decode 60 files an hour', async () => {
  const employer = await newEmployer(server);
  await Promise.all(Array.from({ length: 60 }, () => uploadLogo(employer, Buffer.from('no image'))));
  expect(await uploadLogo(employer)).toMatchObject({ status: 429, code: 'rate_limited' });
});

test('large pictures are decoded one at a time, and a small one does not wait for them', async () => {
  const large = await aPicture(3000).png({ progressive: true, compressionLevel: 1 }).toBuffer();
  const [other, ...uploaders] = await Promise.all(Array.from({ length: 9 }, () => newEmployer(server)));
  let mostAtOnce = 0;
  const watch = setInterval(() => (mostAtOnce = Math.max(mostAtOnce, sharp.counters().process)), 1);
  const uploads = uploaders.map((employer) => uploadLogo(employer, large));
  await Promise.race(uploads);
  clearInterval(watch);
  expect(mostAtOnce).toBe(1);

  const all = Promise.all(uploads);
  expect(await Promise.race([uploadLogo(other), all])).toMatchObject({ status: 200 });
  expect(await all).toMatchObject(uploaders.map(() => ({ status: 200 })));
});
