import { router } from 'expo-router';

export function openNewFarewell(): void {
  router.navigate('/farewells/new');
}

export function openAlbum(): void {
  router.navigate('/farewells');
}

export function openFarewell({ id }: { id: string }): void {
  router.navigate(`/farewells/${id}`);
}
