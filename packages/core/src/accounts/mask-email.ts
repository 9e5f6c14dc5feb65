const MAX_VISIBLE_LENGTH = 3;

/** `minjun@example.com` becomes `min***@example.com`. At most half of the local part stays visible. */
export function maskEmail(email: string): string {
  const localPartLength = email.lastIndexOf('@');
  const visibleLength = Math.min(MAX_VISIBLE_LENGTH, Math.floor(localPartLength / 2));
  return `${email.slice(0, visibleLength)}***${email.slice(localPartLength)}`;
}
