import { t } from '@lingui/core/macro';
import { hasErrorCode, type Goal, type Profile } from '@tidy/api';
import { useRemoteClient } from '@/data/remote';
import { useInstantChanges } from '@/data/request';
import { useUser } from '@/data/session';
import { communityFailure } from '@/features/community';
import { newId } from '@/platform/runtime/ids';
import { showToast, undoAction } from '@/ui';

interface GoalActions {
  /** These two reject, so that their form can show why. */
  add: (goal: Goal) => Promise<void>;
  reword: (goal: Goal, text: string) => Promise<void>;
  remove: (goal: Goal) => void;
}

const report = (error: unknown): void => showToast(communityFailure(error));

export function useGoalActions(): GoalActions {
  const { api, queries, patch, forget, refresh } = useRemoteClient();
  const profileKey = ['GET /api/users/:id', { params: { id: useUser().id } }];

  async function add({ id, text, achieved }: Goal, before?: string): Promise<void> {
    let goal = await api('POST /api/goals', { body: { id, text, before } });
    // An earlier try may have arrived without its answer, and with other words.
    if (goal.text !== text || achieved) {
      goal = await api('PATCH /api/goals/:id', { params: { id }, body: { text, achieved } });
    }
    queries.setQueryData<Profile>(profileKey, (profile) => {
      if (!profile) return profile;
      const goals = profile.goals.filter((each) => each.id !== id);
      const place = goals.findIndex((each) => each.id === before);
      goals.splice(place < 0 ? goals.length : place, 0, goal);
      return { ...profile, goals };
    });
    void refresh('GET /api/users/:id');
  }

  async function erase(id: string): Promise<void> {
    try {
      await api('DELETE /api/goals/:id', { params: { id } });
    } catch (error) {
      // Another device was first, or an earlier try arrived without its reply.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    forget(id);
  }

  return {
    add,
    async reword({ id }, text) {
      patch(id, await api('PATCH /api/goals/:id', { params: { id }, body: { text } }));
    },
    remove(goal) {
      const goals = queries.getQueryData<Profile>(profileKey)?.goals ?? [];
      const next = goals[goals.findIndex(({ id }) => id === goal.id) + 1];
      const undo = undoAction(() => void add({ ...goal, id: newId() }, next?.id).catch(report));
      erase(goal.id).then(() => showToast(t`Goal deleted`, undo), report);
    },
  };
}

/** A goal with the ticks that are on their way, and the way to tick it. */
export function useGoalTick(goal: Goal): [goal: Goal, change: (change: Partial<Goal>) => void] {
  const { api, patch, refresh } = useRemoteClient();
  const { id } = goal;
  return useInstantChanges(
    id,
    goal,
    async (body) => patch(id, await api('PATCH /api/goals/:id', { params: { id }, body })),
    (error) => {
      report(error);
      void refresh('GET /api/users/:id');
    },
  );
}
