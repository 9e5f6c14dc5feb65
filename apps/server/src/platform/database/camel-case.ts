import { memoize } from 'es-toolkit';
import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
} from 'kysely';

/** Maps results only. Kysely's plugin would also copy each query's whole syntax tree to rename its identifiers. */
class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs) {
    return node;
  }

  override snakeCase(identifier: string): string {
    return super.snakeCase(identifier);
  }
}

export const camelCaseResultPlugin = new CamelCaseResultPlugin();

export function toSnakeCase(identifier: string): string {
  return camelCaseResultPlugin.snakeCase(identifier);
}

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier = memoize((identifier: string) =>
    super.sanitizeIdentifier(toSnakeCase(identifier)),
  );
}

/** Writes identifiers in snake case as it compiles them. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler() {
    return new SnakeCaseQueryCompiler();
  }
}
