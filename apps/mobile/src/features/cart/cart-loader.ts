import { useCartLineCount } from './queries';

/** Keeps the cart's query active on every screen, so that it merges at sign-in and is stored for offline reading. */
export default function CartLoader() {
  useCartLineCount();
  return null;
}
