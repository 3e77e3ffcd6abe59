import { router } from 'expo-router';

export function openNewFarewell(): void {
  router.navigate('/farewells/new');
}
