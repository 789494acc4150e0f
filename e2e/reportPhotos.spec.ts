import { queueDetailedPhoto, queueRotatedPhoto } from "./support/cameraPhotos";
import { expect, test } from "./support/fixtures";
import { InspectionPage } from "./support/inspectionPage";
import { readPdf } from "./support/pdf";
import type { PreviewApp } from "./support/previewApp";

const PHOTO_COUNT = 60;

async function startOrderOffline(app: PreviewApp) {
  const inspection = new InspectionPage(app.page);
  await app.signIn("technician");
  await inspection.openOrder(1075);
  await app.setOffline(true);
  await inspection.pressButton("Start");
  await inspection.chooseAnswer("Supply on and controller lit", "Yes");
  return inspection;
}

/** Leaves the first step, takes one more photo in the second, and returns the report. */
async function finishAndPrint(app: PreviewApp, inspection: InspectionPage) {
  await inspection.pressButton("Next");
  await inspection.finishCoolingOrder();
  await inspection.pressButton("Review and close");
  await inspection.closeOrder();
  await inspection.pressButton("Share PDF");
  return (await app.takeSharedPdf()).bytes;
}

test("field case: a JPEG with EXIF orientation 6 is upright in the thumbnail and the PDF", async ({
  app,
}) => {
  const inspection = await startOrderOffline(app);
  await queueRotatedPhoto(app);

  await inspection.takePhoto();

  const thumbnail = inspection.getButton(/^Photo 1,/).locator("img");
  await expect(thumbnail).toHaveJSProperty("naturalWidth", 1200);
  await expect(thumbnail).toHaveJSProperty("naturalHeight", 1600);
  await app.updateSettings({ cameraPhotoUri: null });
  const [photo] = (await readPdf(await finishAndPrint(app, inspection))).images;
  expect(photo).toMatchObject({ width: 750, height: 1000 });
  // The red half was on the left. Turned clockwise, it is on top.
  const topRightRed = photo!.data[(photo!.width - 1) * photo!.channels];
  expect(topRightRed).toBeGreaterThan(200);
});

test("field case: 60 photos of 12 megapixels, closed offline, fit in a PDF of 10 MB", async ({
  app,
}) => {
  test.slow();
  const inspection = await startOrderOffline(app);
  for (let position = 1; position < PHOTO_COUNT; position += 1) {
    await queueDetailedPhoto(app);
    await inspection.takePhoto(position);
  }
  await queueDetailedPhoto(app);

  const pdf = await finishAndPrint(app, inspection);

  expect(pdf.length).toBeLessThanOrEqual(10_000_000);
  expect((await readPdf(pdf)).images).toHaveLength(PHOTO_COUNT);
});
