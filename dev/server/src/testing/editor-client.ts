import { createUser } from '../fixtures/users.ts';
import type { TestServer } from './test-server.ts';

/** Calls the routes of one console editor, such as `products`, as a new merchandiser. */
export async function createEditorClient(server: TestServer, name: string) {
  const merchandiser = await createUser(server.context, { role: 'merchandiser' });
  const path = `/api/staff/${name}`;

  async function load(id: string) {
    const response = await server.request('GET', `${path}/${id}`, { as: merchandiser });
    return response.json<object>();
  }

  function save(id: string, body: object) {
    return server.request('PUT', `${path}/${id}`, { as: merchandiser, body });
  }

  return {
    merchandiser,
    load,
    save,
    list: (query: Record<string, string> = {}) => server.request('GET', path, { as: merchandiser, query }),
    create: (body: object, idempotencyKey?: string) =>
      server.request('POST', path, { as: merchandiser, body, idempotencyKey }),
    /** Saves `changes` over the record's current version. */
    edit: async (id: string, changes: object) => save(id, { ...(await load(id)), ...changes }),
    remove: (id: string) => server.request('DELETE', `${path}/${id}`, { as: merchandiser }),
  };
}
