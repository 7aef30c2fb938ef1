import sharp from 'sharp';

export const aPicture = (width = 64, height = width) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

export const uploadLogo = async (employer, image?) =>
  employer.call('PUT /me/company/logo', image ?? (await aPicture().png().toBuffer()), {
    'content-type': 'image/png',
  });
