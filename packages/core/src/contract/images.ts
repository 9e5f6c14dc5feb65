/** Every stored image has a rendition for each of these long sides, chosen with `?size=`. */
export const IMAGE_SIZES_PX = [200, 400, 800, 1600] as const;
export type ImageSizePx = (typeof IMAGE_SIZES_PX)[number];

export const MAX_IMAGE_SIZE_PX: ImageSizePx = 1600;
export const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
