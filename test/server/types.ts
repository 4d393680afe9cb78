import type { paths } from '../../src/types';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathFor<M extends Method> = {
  [Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never;
}[keyof paths];

type JsonOf<Value> = Value extends {
  content: { 'application/json': infer Json };
}
  ? Json
  : undefined;

type RequestBodyOf<Operation> = Operation extends { requestBody: infer Body }
  ? JsonOf<Body>
  : undefined;

type ResponseBodyOf<Operation> = Operation extends { responses: infer All }
  ? JsonOf<All[keyof All & (200 | 201 | 202 | 204)]>
  : never;

export interface ReceivedRequest<Body = unknown> {
  pathParams: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
  /** Undefined unless the request is JSON. */
  body: Body;
}

export type RequestFor<
  M extends Method,
  Path extends keyof paths,
> = ReceivedRequest<RequestBodyOf<paths[Path][M]>>;

export type Handler<M extends Method, Path extends keyof paths> = (
  request: RequestFor<M, Path>
) => ResponseBodyOf<paths[Path][M]> | Promise<ResponseBodyOf<paths[Path][M]>>;
