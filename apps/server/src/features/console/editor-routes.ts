import { versionBodySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema } from '@mall/core/contract/pagination';
import { kebabCase, lowerCase, pascalCase } from 'es-toolkit';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { createRecord, deleteRecord, updateRecord, type Editor } from './editor.ts';

function registerEditorRoutes(api: Api, context: Context, editor: Editor): void {
  const { name, table } = editor;
  const path = `/staff/${kebabCase(table)}`;
  const config = { access: 'merchandiser' } as const;
  const response = { 200: editor.recordSchema };
  const getRecord = async (id: string) => requireFound(await editor.find(context, id), name);

  api.get(
    path,
    {
      config,
      schema: {
        operationId: `listStaff${pascalCase(table)}`,
        summary: `List the ${lowerCase(table)} for staff`,
        querystring: editor.querySchema,
        response: { 200: createPageSchema(editor.rowSchema) },
      },
    },
    (request) => editor.list(context, request.query),
  );

  api.get(
    `${path}/:id`,
    {
      config,
      schema: {
        operationId: `getStaff${name}`,
        summary: `Get a ${lowerCase(name)} for editing`,
        params: idParamsSchema,
        response,
      },
    },
    (request) => getRecord(request.params.id),
  );

  api.post(
    path,
    {
      config,
      schema: {
        operationId: `create${name}`,
        summary: `Create a ${lowerCase(name)}`,
        headers: idempotencyHeadersSchema,
        body: editor.inputSchema,
        response,
      },
    },
    async (request) => getRecord(await createRecord(context, editor, readIntent(request), request.body)),
  );

  api.put(
    `${path}/:id`,
    {
      config,
      schema: {
        operationId: `update${name}`,
        summary: `Update a ${lowerCase(name)} that is still at the given version`,
        params: idParamsSchema,
        body: editor.inputSchema.and(versionBodySchema),
        response,
      },
    },
    async ({ params, body }) => {
      await updateRecord(context, editor, params.id, body);
      return getRecord(params.id);
    },
  );

  api.delete(
    `${path}/:id`,
    {
      config,
      schema: {
        operationId: `delete${name}`,
        summary: `Delete a ${lowerCase(name)} that nothing uses`,
        params: idParamsSchema,
        response: { 200: idParamsSchema },
      },
    },
    async ({ params }) => {
      await deleteRecord(context, editor, params.id);
      return params;
    },
  );
}

/** Returns an entry for a feature's `routes`. The editor's functions take their types from its schemas. */
export function defineEditorRoutes<Input extends object, Item, Query, Row>(
  editor: Editor<Input, Item, Query, Row>,
) {
  return (api: Api, context: Context): void => {
    registerEditorRoutes(api, context, editor);
  };
}
