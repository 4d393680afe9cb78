import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { MethodResponse } from 'openapi-fetch';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { ApiError, invalidateTopic, type ApiClient } from '../services/api';
import type { paths } from '../types';
import { useSignedInAccount } from './useSession';

type PostPath = {
  [Path in keyof paths]: paths[Path] extends { post: object } ? Path : never;
}[keyof paths];

type BodyOf<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body extends object } };
}
  ? { body: Body }
  : { body?: undefined };

type PathParamsOf<Operation> = Operation extends {
  parameters: { path: infer PathParams extends object };
}
  ? { pathParams: PathParams }
  : { pathParams?: undefined };

type MoneyVariables<Path extends PostPath> = BodyOf<paths[Path]['post']> &
  PathParamsOf<paths[Path]['post']>;

/**
 * A POST that moves money, with its Idempotency-Key handled:
 * `useMoneyMutation('/payments').mutate({ body })`. Sending the same variables
 * again after a failure is always safe. Account queries refetch afterwards.
 */
export function useMoneyMutation<Path extends PostPath>(path: Path) {
  type Response = MethodResponse<ApiClient, 'post', Path>;
  const { moneyRequests } = useSignedInAccount();
  const queryClient = useQueryClient();
  const [callerId] = useState(() => uuid.v4());

  return useMutation({
    mutationFn: ({ body, pathParams }: MoneyVariables<Path>) =>
      moneyRequests.send(
        { path, pathParams, body },
        callerId
      ) as Promise<Response>,
    onSettled: (_response, error) => {
      const isRefusal = error instanceof ApiError && error.isRefusal;
      if (!isRefusal) {
        void invalidateTopic(queryClient, 'account');
      }
    },
  });
}
