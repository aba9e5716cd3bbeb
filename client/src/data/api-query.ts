/** Hooks for screens that need a connection. They bring their own client, so no provider is needed. */
import type { Input, InputArgs } from '@fishing-permits/domain/api/client';
import type { Endpoint, Reply } from '@fishing-permits/domain/api/endpoint';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import {
  type InfiniteData,
  keepPreviousData,
  onlineManager,
  QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { userId$ } from './account/session-state';
import { api } from './api';
import { isOnline$ } from './http/transport';
import { requestSync } from './sync/sync-requests';

// Offline, a call fails at once and the screen offers to try again. Nothing is paused or queued.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      gcTime: 0,
      // Only those that failed, or one that succeeds beside one that fails would go on for ever.
      refetchOnReconnect: ({ state }) => state.status === 'error',
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
onlineManager.setEventListener((setOnline) => {
  const subscription = isOnline$.subscribe(setOnline);
  return () => subscription.unsubscribe();
});
queryClient.mount();
// One user's replies are never shown to the next.
userId$.subscribe(() => void queryClient.resetQueries());

/** Give `{}` to an endpoint that takes nothing. */
function call<E extends Endpoint>(endpoint: E, input: Input<E>): Promise<Reply<E>> {
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- an empty input is as good as none
  return api(endpoint, ...([input] as InputArgs<E>));
}

type QueryOptions<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'refetchInterval' | 'placeholderData'
>;

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: QueryOptions<Reply<E>> = {},
): UseQueryResult<Reply<E>> {
  return useQuery(
    { queryKey: [endpoint.path, input], queryFn: () => call(endpoint, input), ...options },
    queryClient,
  );
}

/**
 * A list in pages. `nextInput` gives the input for the page after `page`, or null at the end.
 * When the input changes, the old pages stay in view until the new ones come.
 */
export function useApiPages<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  nextInput: (page: Reply<E>) => Input<E> | null,
): UseInfiniteQueryResult<InfiniteData<Reply<E>>> {
  return useInfiniteQuery<Reply<E>, Error, InfiniteData<Reply<E>>, unknown[], unknown>(
    {
      queryKey: [endpoint.path, input, 'pages'],
      // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- only inputs are page parameters
      queryFn: ({ pageParam }) => call(endpoint, pageParam as Input<E>),
      initialPageParam: input,
      getNextPageParam: (page) => nextInput(page),
      placeholderData: keepPreviousData,
    },
    queryClient,
  );
}

function refresh(): Promise<void> {
  requestSync();
  return queryClient.invalidateQueries();
}

/** For a removal's `catch`. What is gone already, as after a lost reply, needs no removing. */
export function unlessGone(error: unknown): void {
  if (!(error instanceof Refusal && error.code === 'not_found')) throw error;
}

/** Any change on the server, such as an upload. Lists in view and the device's store follow it. */
export function useServerChange<Variables, Result>(
  change: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation(
    {
      mutationFn: (variables) => change(variables),
      onSuccess: refresh,
      // What is missing or in the way shows that the page is stale.
      onError: (error) =>
        error instanceof Refusal && [404, 409].includes(error.status) && refresh(),
    },
    queryClient,
  );
}

export function useApiMutation<E extends Endpoint>(
  endpoint: E,
): UseMutationResult<Reply<E>, Error, Input<E>> {
  return useServerChange((input: Input<E>) => call(endpoint, input));
}
