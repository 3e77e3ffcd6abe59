import { isCategoryKind } from '@tidy/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useOpenInJourney } from '@/features/notifications';

function routeOf(place: string): string {
  if (isCategoryKind(place)) return `/checklists/${place}`;
  return place === 'bags' ? '/bags' : '/';
}

/** `/journeys/<id>/<category, bags or home>`, for links to what every journey has. */
export function JourneyLinkScreen(): null {
  const { id, place } = useLocalSearchParams<{ id: string; place: string }>();
  const openInJourney = useOpenInJourney();
  const follow = useEffectEvent(openInJourney);
  useEffect(() => follow(id, () => router.dismissTo(routeOf(place))), [id, place]);
  return null;
}
