import type { ContentSummary } from '@tidy/api';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ServerPicture } from '@/features/community';
import {
  Icon,
  radius,
  size,
  space,
  Stack,
  stroke,
  Text,
  themedStyles,
  Touchable,
  useHasLargeText,
} from '@/ui';
import { Byline } from './byline';
import { accentOf, kickerOf } from './content-words';

interface ContentCardProps {
  content: ContentSummary;
  /** Sets the picture large, above the words. */
  featured?: boolean;
}

export function ContentCard({ content, featured }: ContentCardProps): ReactElement {
  const styles = useStyles();
  const stacked = useHasLargeText() || featured;
  const { id, image, title, kind } = content;
  return (
    <Touchable
      role="link"
      onPress={() => router.navigate(`/library/${id}`)}
      style={[styles.card, !stacked && styles.beside]}
    >
      {image && (
        <ServerPicture
          photo={image}
          variant={stacked ? 'full' : 'thumbnail'}
          style={stacked ? styles.cover : styles.teaser}
        />
      )}
      {!image && !stacked && (
        <View style={[styles.teaser, styles.blank]}>
          <Icon
            name={kind === 'news' ? 'mail' : 'book-open'}
            color={accentOf(content)}
            size="large"
          />
        </View>
      )}
      <Stack gap="xs" style={stacked ? styles.beneath : styles.words}>
        <Text variant="label" color={accentOf(content)}>
          {kickerOf(content)}
        </Text>
        <Text variant={featured ? 'section' : 'heading'}>{title}</Text>
        <Byline content={content} />
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: stroke.hairline,
    borderColor: colors.line,
    backgroundColor: colors.card,
    outlineOffset: stroke.focus,
  },
  beside: { flexDirection: 'row' },
  cover: { aspectRatio: size.coverRatio },
  teaser: { width: size.teaser, minHeight: size.teaser },
  blank: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.sunken },
  words: { flex: 1, justifyContent: 'center', padding: space.md },
  beneath: { padding: space.lg },
}));
