import { randomUUID } from 'node:crypto';
import { createMember, type Member } from '../../scripts/harness/member.ts';
import type { RunningServer } from '../../scripts/harness/running-server.ts';
import { writePost } from './feed.ts';

/** The member posts "Socks are paired", and Ben answers "Well done". Gives the post's id. */
export async function postWithReply(server: RunningServer, member: Member) {
  const ben = await createMember(server, { displayName: 'Ben' });
  await ben.api('PATCH /api/me', { body: { rulesAccepted: true } });
  const { id } = await writePost(member, 'Socks are paired');
  await ben.api('POST /api/posts/:id/comments', {
    params: { id },
    body: { id: randomUUID(), text: 'Well done' },
  });
  return id;
}
