import { afterSalesMessages } from './messages/after-sales.ts';
import { alertMessages } from './messages/alerts.ts';
import { bankTransferMessages } from './messages/bank-transfers.ts';
import { communityMessages } from './messages/community.ts';
import { couponMessages } from './messages/coupons.ts';
import { giftMessages } from './messages/gifts.ts';
import { eventMessages } from './messages/events.ts';
import { liveMessages } from './messages/live.ts';
import { orderMessages } from './messages/orders.ts';
import { supportMessages } from './messages/support.ts';

/** Every message that the server can send. Inboxes store the keys, so a released key is never renamed or removed. */
export const notificationMessages = {
  ...afterSalesMessages,
  ...alertMessages,
  ...bankTransferMessages,
  ...communityMessages,
  ...couponMessages,
  ...giftMessages,
  ...liveMessages,
  ...orderMessages,
  ...eventMessages,
  ...supportMessages,
};

type Messages = typeof notificationMessages;
export type MessageKey = keyof Messages;

type ParamName<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | ParamName<Rest>
  : never;
type ParamValue<Name> = Name extends `${string}Won`
  ? number
  : Name extends `${string}At`
    ? Date
    : string | number;

/** A message, the id of the record that a tap opens, and a value for each `{{name}}` of its text. */
export type Notice = {
  [Key in MessageKey]: {
    message: Key;
    id: string;
    params: { [Name in ParamName<Messages[Key]['ko']['title' | 'body']>]: ParamValue<Name> };
  };
}[MessageKey];

export function isMessageKey(key: string): key is MessageKey {
  return Object.hasOwn(notificationMessages, key);
}
