import { useMutation, useMutationState } from '@tanstack/react-query';
import { create } from 'zustand';
import { HOUR_MS } from '../../../../rules/time.js';
import { queryClient } from '../../../api/cache';

const useProgress = create(() => ({}));

/**
 * Long work, `work(input, report)`, that goes on while another tab is shown. It gives the latest
 * run of this `name`, with the `progress` that it last reported.
 */
export function useLastingWork(name, work) {
  const filters = { mutationKey: [name] };
  const report = (progress) => useProgress.setState({ [name]: progress });
  const { mutate } = useMutation({
    ...filters,
    gcTime: HOUR_MS,
    mutationFn: (input) => work(input, report),
  });
  const { status, data, error, variables } = useMutationState({ filters }).at(-1) ?? {};
  const cache = queryClient.getMutationCache();
  return {
    start(input) {
      report(undefined);
      mutate(input);
    },
    forget: () => cache.findAll(filters).forEach((run) => cache.remove(run)),
    isRunning: status === 'pending',
    progress: useProgress((all) => all[name]),
    input: variables,
    result: data,
    error,
  };
}
