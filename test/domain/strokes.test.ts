import { LIMITS } from "@/domain/limits";
import { getContainedSize, limitStroke } from "@/domain/strokes";

const buildStroke = (pointCount: number) =>
  Array.from({ length: pointCount }, (_, index) => [index / pointCount, 0.5]);

it("keeps every point of a short stroke", () => {
  expect(limitStroke(buildStroke(100))).toEqual(buildStroke(100));
});

it.each([500, 501, 998, 5000])("thins %i points to the limit and keeps both ends", (pointCount) => {
  const stroke = buildStroke(pointCount);

  const limitedStroke = limitStroke(stroke);

  expect(limitedStroke.length).toBeLessThanOrEqual(LIMITS.strokePointCount);
  expect([limitedStroke[0], limitedStroke.at(-1)]).toEqual([stroke[0], stroke.at(-1)]);
});

it("fits a portrait photo into a wide area without stretching it", () => {
  const size = getContainedSize({ width: 300, height: 400 }, { width: 500, height: 200 });

  expect(size).toEqual({ width: 150, height: 200 });
});
