import { router } from 'expo-router';

export const openPost = (id: string): void => router.navigate(`/posts/${id}`);
export const openProfile = (id: string): void => router.navigate(`/users/${id}`);
