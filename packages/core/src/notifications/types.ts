/** What a member can mute. A muted notification still reaches the inbox. */
export const notificationKinds = [
  'orders',
  'broadcasts',
  'restocks',
  'support',
  'benefits',
  'activity',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

/** The `type` of a payload. It decides what the payload's `id` names, and so which screen a tap opens. */
export const notificationTypes = [
  'broadcastStart', // broadcast id
  'liveStart', // live stream id
  'orderStatus', // order id
  'chatReply', // thread id
  'chatWaiting', // thread id, for staff
  'inquiryAnswer', // inquiry id
  'eventResult', // event id
  'coupon', // coupon id
  'restock', // product id
  'review', // review id
  'post', // post id
] as const;
export type NotificationType = (typeof notificationTypes)[number];

export const kindsByType: Record<NotificationType, NotificationKind> = {
  broadcastStart: 'broadcasts',
  liveStart: 'broadcasts',
  orderStatus: 'orders',
  chatReply: 'support',
  chatWaiting: 'support',
  inquiryAnswer: 'support',
  eventResult: 'benefits',
  coupon: 'benefits',
  restock: 'restocks',
  review: 'activity',
  post: 'activity',
};

export interface MessageText {
  title: string;
  body: string;
}

/** `{{name}}` in a text is a parameter. A name that ends in `Won` is an amount, and one in `At` an instant. */
export interface MessageDefinition {
  type: NotificationType;
  /** Needs the marketing consent, is labelled as an advertisement, and is held at night. */
  isMarketing?: true;
  ko: MessageText;
  en: MessageText;
}

export type MessageCatalog = Record<string, MessageDefinition>;
