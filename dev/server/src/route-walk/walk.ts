import type { Context } from '@mall/server/platform/context';
import type { Buyer } from '../fixtures/orders.ts';
import type { TestServer } from '../testing/test-server.ts';
import type { Caller } from './caller.ts';

interface Member extends Buyer {
  token: string;
  name: string;
  email: string;
  phone: string;
  createdAt: Date;
}

export interface Walk {
  server: TestServer;
  context: Context;
  member: Member;
  merchandiser: { id: string; name: string };
  /** On sale, with at least 20 units of `optionId`, or of itself where that is null. */
  product: {
    id: string;
    optionId: string | null;
    code: string;
    title: string;
    categoryId: string;
    sellerId: string;
  };
  /** One unit of `product`. */
  line: { productId: string; optionId?: string; qty: number };
  asGuest: Caller;
  asMember: Caller;
  asStaff: Caller;
  createCaller: (user: { token: string }) => Caller;
}

export const REASON_BODY = { reason: '고객 요청' };
