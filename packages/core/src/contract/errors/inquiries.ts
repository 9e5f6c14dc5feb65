export const inquiryErrorStatuses = {
  inquiryAlreadyAnswered: 409,
  inquiryFull: 409,
} as const;
