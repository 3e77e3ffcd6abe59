import { useLingui } from '@lingui/react/macro';
import type { Person } from '@tidy/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOffline, useRemoteClient, useToggle } from '@/data/remote';
import { useUser } from '@/data/session';
import { Button, Card, showToast, space } from '@/ui';
import { communityFailure } from './community-failure';
import { MemberLink } from './member';
import { FOLLOW_REPLIES } from './stale-replies';

/** Renders nothing when the member is the user. */
export function FollowButton({ person }: { person: Person }): ReactElement | null {
  const { t } = useLingui();
  const { refresh } = useRemoteClient();
  const offline = useOffline();
  const [following, flip] = useToggle({
    path: '/api/users/:id/follow',
    id: person.id,
    on: person.following,
    onSaved: () => void refresh(...FOLLOW_REPLIES),
    onError: (error) => showToast(communityFailure(error)),
  });
  if (useUser().id === person.id) return null;
  return (
    <Button
      variant={following ? 'secondary' : 'primary'}
      label={following ? t`Unfollow` : t`Follow`}
      disabled={offline}
      onPress={flip}
    />
  );
}

export function PersonRow({ person }: { person: Person }): ReactElement {
  return (
    <Card role="group" aria-label={person.displayName} style={styles.row}>
      <MemberLink member={person} detail={person.bio} />
      <FollowButton person={person} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});
