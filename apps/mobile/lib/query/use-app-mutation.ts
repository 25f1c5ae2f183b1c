import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDependencies, type Dependencies } from '@/lib/dependencies';

import { waitForLocalQueries } from './use-local-query';

export type Mutation<Result, Input = void> = UseMutationResult<Result, Error, Input>;

interface AppMutationOptions {
  /** The caller shows `error` itself. By default a failure appears as a toast. */
  isErrorInline?: boolean;
}

/** A mutation that receives the app's dependencies, and succeeds once local queries are current. */
export function useAppMutation<Result, Input = void>(
  perform: (dependencies: Dependencies, input: Input) => Promise<Result>,
  { isErrorInline }: AppMutationOptions = {},
): Mutation<Result, Input> {
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => perform(dependencies, input),
    onSuccess: () => waitForLocalQueries(queryClient),
    meta: { isErrorInline },
  });
}
