import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Person, Profile } from '@tidy/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditorMark, MemberAvatar } from '@/features/community';
import { formatCount } from '@/formats/numbers';
import { Inline, size, space, Stack, Text, Touchable, useHasLargeText } from '@/ui';

interface IdentityProps {
  person: Omit<Person, 'following'>;
  /** The name's level as a heading. */
  level: 1 | 2;
  detail?: string;
  /** Undefined until the server has answered. */
  counts: Pick<Profile, 'postCount' | 'followerCount' | 'followingCount'> | undefined;
}

const BIO_LINES = 6;

/** Without blank lines, and with its last lines run together, so it cannot push Follow away. */
function compact(bio: string): string {
  const lines = bio.trim().split(/\s*[\n\r\u2028\u2029]\s*/);
  return [lines.slice(0, BIO_LINES).join('\n'), ...lines.slice(BIO_LINES)].join(' ');
}

export function Identity({ person, level, detail, counts }: IdentityProps): ReactElement {
  const { t } = useLingui();
  const { id, displayName, bio } = person;
  const { postCount, followerCount, followingCount } = counts ?? {};
  const stacked = useHasLargeText();
  return (
    <Stack gap="sm">
      <Inline gap="lg">
        <MemberAvatar member={person} size="large" />
        <Stack gap="xs" style={stacked ? styles.below : styles.words}>
          <Text variant="section" level={level}>
            {displayName}
          </Text>
          {person.editor && (
            <Inline>
              <EditorMark />
            </Inline>
          )}
          {detail !== undefined && <Text color="soft">{detail}</Text>}
        </Stack>
      </Inline>
      {bio ? <Text style={styles.bio}>{compact(bio)}</Text> : null}
      <Inline gap="lg">
        <View style={styles.count}>
          <Count
            number={postCount}
            noun={plural(postCount ?? 0, { one: 'post', other: 'posts' })}
          />
        </View>
        <Touchable
          role="link"
          style={styles.count}
          onPress={() => router.navigate(`/users/${id}/followers`)}
        >
          <Count
            linked
            number={followerCount}
            noun={plural(followerCount ?? 0, { one: 'follower', other: 'followers' })}
          />
        </Touchable>
        <Touchable
          role="link"
          style={styles.count}
          onPress={() => router.navigate(`/users/${id}/following`)}
        >
          <Count linked number={followingCount} noun={t`following`} />
        </Touchable>
      </Inline>
    </Stack>
  );
}

function Count({ number, noun, linked }: { number?: number; noun: string; linked?: boolean }) {
  return (
    <Text color={linked ? 'accent' : 'soft'}>
      <Text variant="strong" color={linked ? 'accent' : 'ink'}>
        {number === undefined ? '–' : formatCount(number)}
      </Text>{' '}
      {noun}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  below: { width: '100%' },
  bio: { marginTop: space.sm },
  count: { minHeight: size.touch, justifyContent: 'center' },
});
