export const photoErrorStatuses = {
  photoUnavailable: 400,
  photoTooLarge: 413,
} as const;
