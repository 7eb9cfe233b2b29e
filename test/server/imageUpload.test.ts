import {imageRoutes} from '@michikusa/core/contract/images';
import {
  MAX_IMAGE_BYTES,
  staffImageRoutes,
} from '@michikusa/core/contract/staff/images';
import {DAY_MS} from '@michikusa/core/rules/calendar';
import sharp from 'sharp';
import {expect} from 'vitest';
import {purgeExpiredJob} from '../../server/src/jobs/purgeExpired';
import {countOutcomes} from '../support/concurrency';
import {createInjectClient} from '../support/injectClient';
import {createContentClient, createImage} from '../support/publishingRecords';
import {test} from '../support/serverTest';

async function uploadImage(server, body) {
  const {headers} = await server.createStaff('editor');
  return createInjectClient(server.app, {
    ...headers,
    'content-type': 'image/jpeg',
  }).sendRequest(staffImageRoutes.uploadImage, {body});
}

test('a photo is turned upright, reduced and stripped of metadata', async ({
  server,
}) => {
  const photo = await createImage(2560, 1280)
    .withExif({IFD3: {GPSLatitudeRef: 'N'}})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const response = await server.anonymous.sendRequest(imageRoutes.getImage, {
    params: await uploadImage(server, photo),
  });
  const metadata = await sharp(response.rawPayload).metadata();
  expect(metadata).toMatchObject({format: 'webp', width: 640, height: 1280});
  expect(metadata.exif).toBeUndefined();
});

test('text, SVG, truncated and empty files are refused', async ({server}) => {
  const png = await createImage(400, 400).png().toBuffer();
  const files = [
    Buffer.from('not an image'),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    png.subarray(0, png.length / 2),
    Buffer.alloc(0),
  ];
  expect(
    await countOutcomes(files.map(file => uploadImage(server, file))),
  ).toEqual({invalid_image: files.length});
});

test('an oversized file is refused', async ({server}) => {
  await expect(
    uploadImage(server, Buffer.alloc(MAX_IMAGE_BYTES + 1)),
  ).rejects.toMatchObject({code: 'payload_too_large'});
});

test('too many pixels are refused from the header alone', async ({server}) => {
  const jpeg = await createImage().jpeg().toBuffer();
  const dimensionsOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  jpeg.writeUInt16BE(20_000, dimensionsOffset);
  jpeg.writeUInt16BE(20_000, dimensionsOffset + 2);
  await expect(uploadImage(server, jpeg)).rejects.toMatchObject({
    code: 'image_too_large',
  });
});

test('only old uploads that nothing uses are purged', async ({server}) => {
  const png = await createImage().png().toBuffer();
  const uploadPng = async () => (await uploadImage(server, png)).id;
  const [coverId, milestoneId] = [
    await uploadPng(),
    await uploadPng(),
    await uploadPng(),
  ];
  const courses = await createContentClient(server, 'virtualCourses');
  await courses.create({
    imageId: coverId,
    milestones: [{atM: 1, title: '峠', description: '', imageId: milestoneId}],
  });
  server.clock.advanceTime(8 * DAY_MS);
  const recentId = await uploadPng();
  await purgeExpiredJob.run(server.context);
  const images = await server.db.selectFrom('images').select('id').execute();
  expect(images.map(image => image.id).sort()).toEqual(
    [coverId, milestoneId, recentId].sort(),
  );
});
