import { SESSION_CHANGED_CLOSE_CODE } from '@mall/core/contract/socket';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { findViewers, sessionsChangedChannel } from '../sessions/sessions.ts';
import { createConnection, type Connection } from './connection.ts';
import { createRoomRegistry } from './rooms.ts';
import type { TopicHandler } from './topic-handler.ts';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Topics were authorised for the session and role at connection time, so a change of either closes the socket. */
async function closeStaleConnections(context: Context, connections: Connection[]) {
  try {
    const viewers = await findViewers(
      context,
      connections.flatMap(({ viewer }) => viewer?.sessionId ?? []),
    );
    const rolesBySessionId = new Map(viewers.map((viewer) => [viewer.sessionId, viewer.role]));
    for (const { socket, viewer } of connections) {
      if (viewer && rolesBySessionId.get(viewer.sessionId) !== viewer.role)
        socket.close(SESSION_CHANGED_CLOSE_CODE);
    }
  } catch (error) {
    context.logger.warn({ err: error }, 'Could not check socket sessions; the next heartbeat retries');
  }
}

export function registerSocketRoute(api: Api, context: Context, handlers: TopicHandler[]): void {
  const rooms = createRoomRegistry(context);
  const connections = new Set<Connection>();

  api.get(
    '/socket',
    { websocket: true, config: { access: 'public' }, schema: { hide: true } },
    (socket, request) => {
      const connection = createConnection(context, { socket, viewer: request.viewer, rooms, handlers });
      connections.add(connection);
      socket.on('close', () => connections.delete(connection));
    },
  );

  context.bus.subscribe(sessionsChangedChannel, (userId) => {
    void closeStaleConnections(
      context,
      [...connections].filter(({ viewer }) => viewer?.id === userId),
    );
  });
  context.bus.onReconnect(() => void closeStaleConnections(context, [...connections]));

  // Also repairs what a process left unannounced when it died right after a commit.
  const heartbeatTimer = setInterval(() => {
    for (const connection of connections) connection.sendHeartbeat();
    void closeStaleConnections(context, [...connections]);
    void rooms.catchUpRooms();
  }, HEARTBEAT_INTERVAL_MS).unref();
  api.addHook('onClose', () => {
    clearInterval(heartbeatTimer);
  });
}
