import { ApiError, type Goal, type RouteInput } from '@tidy/api';
import { MAX_GOALS } from '@tidy/domain';
import { statement, type Sql } from '../../../db/database.ts';
import { idTaken } from '../../../http/errors.ts';
import { lockMembers } from '../members/index.ts';
import { Goals } from './entities.ts';

const insertGoal = statement<
  [id: string, userId: string, text: string, now: Date, before?: string],
  Goal
>(`
  INSERT INTO goals (id, user_id, text, achieved, created_at) VALUES ($1, $2, $3, false, coalesce(
    (SELECT created_at - interval '1 millisecond' FROM goals WHERE id = $5 AND user_id = $2), $4
  ))
  ON CONFLICT (id) DO UPDATE SET id = goals.id WHERE goals.user_id = excluded.user_id
  RETURNING id, text, achieved`);

const updateGoal = statement<
  [id: string, userId: string, text?: string, achieved?: boolean],
  Goal
>(`
  UPDATE goals SET text = coalesce($3, text), achieved = coalesce($4, achieved)
  WHERE id = $1 AND user_id = $2 RETURNING id, text, achieved`);

export async function addGoal(
  tx: Sql,
  userId: string,
  { id, text, before }: RouteInput<'POST /api/goals'>['body'],
  now: number,
): Promise<Goal> {
  await lockMembers(tx, [userId]);
  const [goal] = await insertGoal(tx, id, userId, text, new Date(now), before);
  if (!goal) throw idTaken();
  if ((await tx.manager.countBy(Goals, { userId })) > MAX_GOALS) {
    throw new ApiError('no_room', `A profile holds up to ${MAX_GOALS} goals.`);
  }
  return goal;
}

export async function changeGoal(
  sql: Sql,
  userId: string,
  { params, body }: RouteInput<'PATCH /api/goals/:id'>,
): Promise<Goal> {
  const [goal] = await updateGoal(sql, params.id, userId, body.text, body.achieved);
  if (!goal) throw noSuchGoal();
  return goal;
}

export async function deleteGoal(sql: Sql, userId: string, id: string): Promise<void> {
  const { affected } = await sql.manager.delete(Goals, { id, userId });
  if (!affected) throw noSuchGoal();
}

function noSuchGoal(): ApiError {
  return new ApiError('not_found', 'You have no goal with that id.');
}
