import { sql, type Expression, type SqlBool } from 'kysely';
import { DatabaseError } from 'pg';

type ArrayOperand<Value> = readonly Value[] | Expression<readonly Value[]>;

/** `= any($1)`. Unlike `in`, it accepts an empty list and has the same SQL text for every length. */
export function anyOf<Value>(values: ArrayOperand<Value>): Expression<Value> {
  return sql<Value>`any(${values})`;
}

/**
 * An array parameter whose length the planner cannot see. PostgreSQL costs a reusable plan for ten elements, so with a
 * shorter, visible array it plans every call anew. Use it for key lookups in statements that are slow to plan.
 */
export function toOpaqueArray<Value>(
  values: ArrayOperand<Value>,
  elementType: 'uuid' | 'int' | 'bigint',
): Expression<Value[]> {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql<Value[]>`(select ${values}::${arrayType})::${arrayType}`;
}

/** A nullable id whose value the planner cannot see. A visible null makes every call's own plan look cheaper. */
export function toOpaqueId(id: string | null | Expression<string | null>): Expression<string | null> {
  return sql<string | null>`(select ${id}::uuid)`;
}

/** `= any(array(subquery))`. Unlike `in`, it always runs the subquery first and then looks each value up by index. */
export function anyRowOf<Value>(subquery: Expression<Record<string, Value>>): Expression<Value> {
  return sql<Value>`any(array(${subquery}))`;
}

/** A case-insensitive substring test in which `%`, `_` and `\` are plain text. */
export function containsText(column: Expression<string | null>, text: string): Expression<SqlBool> {
  return sql<SqlBool>`${column} ilike ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
