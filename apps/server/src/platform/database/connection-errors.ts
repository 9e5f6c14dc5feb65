import { DatabaseError } from 'pg';

// The SQLSTATE classes of connection exceptions, insufficient resources and shutdowns.
const SQLSTATE_PATTERN = /^(08|53|57P)/;
const SOCKET_ERROR_PATTERN = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NOTFOUND|AI_AGAIN)$/;
// node-postgres gives these errors no code.
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|is not queryable$/;

/** Whether `error` means that PostgreSQL could not serve a statement, as opposed to rejecting it. */
export function isConnectionError(error: NodeJS.ErrnoException): boolean {
  const { code = '', syscall, message } = error;
  if (error instanceof DatabaseError) return SQLSTATE_PATTERN.test(code);
  return syscall === 'connect' || SOCKET_ERROR_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message);
}
