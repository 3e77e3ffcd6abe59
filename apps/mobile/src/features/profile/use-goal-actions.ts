import { t } from '@lingui/core/macro';
import type { Goal, Profile } from '@tidy/api';
import { useRemoteClient } from '@/data/remote';
import { useUser } from '@/data/session';
import { communityFailure } from '@/features/community';
import { newId } from '@/platform/ids';
import { showToast, undoAction } from '@/ui';

interface GoalActions {
  /** These two reject, so that their form can show why. */
  add: (goal: Goal) => Promise<void>;
  reword: (goal: Goal, text: string) => Promise<void>;
  tick: (goal: Goal, achieved: boolean) => void;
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

  /** One scope sends its ticks one after the other, so the last tap wins. */
  function sendInOrder(id: string, achieved: boolean): Promise<Goal> {
    const mutationFn = () => api('PATCH /api/goals/:id', { params: { id }, body: { achieved } });
    return queries
      .getMutationCache()
      .build(queries, { mutationFn, scope: { id }, networkMode: 'always', gcTime: 0 })
      .execute(undefined);
  }

  return {
    add,
    async reword({ id }, text) {
      patch(id, await api('PATCH /api/goals/:id', { params: { id }, body: { text } }));
    },
    tick({ id }, achieved) {
      patch(id, { achieved });
      sendInOrder(id, achieved).catch((error: unknown) => {
        patch(id, { achieved: !achieved });
        report(error);
        void refresh('GET /api/users/:id');
      });
    },
    remove(goal) {
      const goals = queries.getQueryData<Profile>(profileKey)?.goals ?? [];
      const next = goals[goals.findIndex(({ id }) => id === goal.id) + 1];
      const undo = undoAction(() => void add({ ...goal, id: newId() }, next?.id).catch(report));
      api('DELETE /api/goals/:id', { params: { id: goal.id } }).then(() => {
        forget(goal.id);
        showToast(t`Goal deleted`, undo);
      }, report);
    },
  };
}
