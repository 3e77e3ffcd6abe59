import { useLingui } from '@lingui/react/macro';
import type { JourneySummary } from '@tidy/api';
import { useState, type ReactElement } from 'react';
import { useJourneySummary } from '@/data/journeys';
import { useUser } from '@/data/session';
import { MemberAvatar, Unloaded } from '@/features/community';
import { JourneySwitch, SyncPill } from '@/features/journeys';
import { goBack } from '@/go-back';
import { Button, Header, Icon, Row, RowGroup, Screen, Section, TopBar } from '@/ui';
import { GuestSheet } from './guest-sheet';
import { Invitations } from './invitations';
import { InviteSheet } from './invite-sheet';
import { LeaveButton } from './leave-button';
import { ownRoleDetail, roleName } from './role-words';
import { useFreshList } from './use-fresh-list';

export function TogetherScreen(): ReactElement {
  const { t } = useLingui();
  const summary = useJourneySummary();
  const { error, retry } = useFreshList();
  const [inviting, setInviting] = useState(false);
  const title = t`Tidy together`;
  return (
    <Screen
      title={title}
      topBar={
        <TopBar onBack={() => goBack('/settings')}>
          <SyncPill />
        </TopBar>
      }
      footer={
        summary?.role === 'owner' && (
          <Button icon="user-plus" label={t`Invite someone`} onPress={() => setInviting(true)} />
        )
      }
    >
      <Header
        title={title}
        below={
          summary && summary.role !== 'owner'
            ? ownRoleDetail(summary.role)
            : t`Invite a partner, a friend or an organiser to help, or just to follow along.`
        }
      />
      <JourneySwitch />
      {summary ? <People summary={summary} /> : <Unloaded error={error} onRetry={retry} />}
      {summary?.role === 'owner' && (
        <Invitations journeyId={summary.id} guestCount={summary.guests.length} />
      )}
      {summary && summary.role !== 'owner' && <LeaveButton />}
      {inviting && <InviteSheet onClose={() => setInviting(false)} />}
    </Screen>
  );
}

function People({ summary }: { summary: JourneySummary }) {
  const { t } = useLingui();
  const me = useUser().id;
  const [openId, setOpenId] = useState<string>();
  const { owner, guests, role } = summary;
  const open = guests.find(({ id }) => id === openId);
  const named = ({ id, displayName: name }: JourneySummary['owner']) =>
    id === me ? t`${name} (you)` : name;
  return (
    <Section title={t`In this journey`}>
      <RowGroup>
        <Row leading={<MemberAvatar member={owner} />} label={named(owner)} detail={t`Owner`} />
        {guests.map((guest) => (
          <Row
            key={guest.id}
            leading={<MemberAvatar member={guest} />}
            label={named(guest)}
            detail={roleName(guest.role)}
            {...(role === 'owner' && {
              trailing: <Icon name="chevron-right" color="soft" />,
              onPress: () => setOpenId(guest.id),
            })}
          />
        ))}
      </RowGroup>
      {open && <GuestSheet summary={summary} guest={open} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}
