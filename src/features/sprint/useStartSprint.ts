import type { Routes } from '../../navigation/routes';
import { useActions } from '../../state/useApp';
import { planSprint, type SprintPace } from './sprints';

export function useStartSprint(pace: SprintPace, open: (params: Routes['Sprint']) => void): () => void {
  const { startRun } = useActions();
  return () => {
    const run = startRun(() => planSprint(pace));
    if (run) open({ runId: run.plan.id, pace });
  };
}
