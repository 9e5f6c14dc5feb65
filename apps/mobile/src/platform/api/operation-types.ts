import type { paths } from './schema.generated';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Property<Value, Key> = NonNullable<Value[Key & keyof Value]>;
type JsonContent<Message> = Property<Property<Message, 'content'>, 'application/json'>;

/** The body of a successful response, as it is on the wire: instants are ISO 8601 strings. */
export type ApiResponse<Path extends keyof paths, Verb extends Method = 'get'> = JsonContent<
  Property<Property<paths[Path][Verb], 'responses'>, 200 | 201 | 202>
>;

export type ApiBody<Path extends keyof paths, Verb extends Method = 'post'> = JsonContent<
  Property<paths[Path][Verb], 'requestBody'>
>;

export type ApiQuery<Path extends keyof paths> = Property<
  Property<paths[Path]['get'], 'parameters'>,
  'query'
>;
