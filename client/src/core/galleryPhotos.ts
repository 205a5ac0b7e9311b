import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Permit, PermitDetail } from "@trailmuster/contract/permits";

export interface GalleryPhoto {
  url: string;
  permitName: string;
  credit: string | undefined;
}

/** Returns the photos of `permits` without duplicate URLs, up to the gallery's limit. */
export function collectGalleryPhotos(permits: readonly (Permit | PermitDetail)[]): GalleryPhoto[] {
  return permits
    .flatMap(permit =>
      permit.photoUrls.map(url => ({
        url,
        permitName: permit.name,
        credit: "photoCredits" in permit ? permit.photoCredits[url] : undefined,
      })),
    )
    .filter(({ url }, index, photos) => photos.findIndex(photo => photo.url === url) === index)
    .slice(0, COUNT_LIMITS.galleryPhotos);
}
