import { expect, test } from "vitest";
import { collectGalleryPhotos } from "@/core/galleryPhotos";
import { buildPermit } from "./permitRecords";

test("a photo that two permits share appears once", () => {
  const permits = [
    buildPermit("1", { photoUrls: ["a", "b"] }),
    buildPermit("2", { photoUrls: ["b", "c"] }),
  ];
  expect(collectGalleryPhotos(permits).map(photo => photo.url)).toEqual(["a", "b", "c"]);
});

test("the gallery has at most 20 photos", () => {
  const photoUrls = Array.from({ length: 25 }, (_, index) => `photo-${index}`);
  expect(collectGalleryPhotos([buildPermit("1", { photoUrls })])).toHaveLength(20);
});

test("a photo carries its credit", () => {
  const permit = buildPermit("1", { photoUrls: ["a", "b"], photoCredits: { b: "A. Ranger" } });
  expect(collectGalleryPhotos([permit]).map(photo => photo.credit)).toEqual([
    undefined,
    "A. Ranger",
  ]);
});
