import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '../api/errors';
import { useToast } from '../components/ToastProvider';
import type { ServiceContext } from '../context/ServiceContext';
import { useServices } from '../context/useServices';
import { describeError } from '../locales/describeError';
import { RuleError } from '../utils/errors';
import { logger } from '../utils/logger';

export interface Action<Input = void> {
  /** Ignored while an earlier call is in progress, so a double tap acts once. Its identity is stable. */
  run: (input: Input) => void;
  isPending: boolean;
  error: unknown;
  /** The last failure, in the user's language. */
  errorText: string | undefined;
  clearError: () => void;
}

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Set when the screen renders `errorText` itself. By default a failure appears as a toast. */
  hasInlineError?: boolean;
}

/** Runs a service call for a user's action, and afterwards refreshes the server data on screen. */
export function useAction<Input = void, Result = void>(
  perform: (context: ServiceContext, input: Input) => Result | Promise<Result>,
  { onSuccess, hasInlineError = false }: ActionOptions<Result> = {}
): Action<Input> {
  const context = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const { mutate, error, isPending, reset } = useMutation({
    async mutationFn(input: Input) {
      const outcome = perform(context, input);
      const result = await outcome;
      // A synchronous service writes only to the local database, which live queries already observe.
      if (outcome instanceof Promise) void queryClient.invalidateQueries();
      return result;
    },
    onSuccess: result => onSuccess?.(result),
    onError(cause) {
      if (!isExpectedError(cause)) logger.error(cause);
      if (!hasInlineError) showToast(describeError(t, cause));
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  const run = useCallback(
    (input: Input) => {
      if (isRunning.current) return;
      isRunning.current = true;
      mutate(input);
    },
    [mutate]
  );

  return { run, isPending, error, errorText: error ? describeError(t, error) : undefined, clearError: reset };
}

function isExpectedError(error: unknown): boolean {
  return error instanceof RuleError || error instanceof ApiError || error instanceof NetworkError;
}
