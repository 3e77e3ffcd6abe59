// The screens that the web leaves out of its first load. They stand here and not in their routes'
// files, because the router runs such a file only on the first visit: too late to fetch ahead.
import { lazyScreen } from '@/features/shell';

export const AddressScreen = lazyScreen(() => import('@/features/accounts'), 'AddressScreen');
export const DevicesScreen = lazyScreen(() => import('@/features/accounts'), 'DevicesScreen');
export const BagsScreen = lazyScreen(() => import('@/features/bags'), 'BagsScreen');
export const CalendarScreen = lazyScreen(() => import('@/features/calendar'), 'CalendarScreen');
export const CategoryScreen = lazyScreen(() => import('@/features/checklists'), 'CategoryScreen');
export const ChecklistsLayout = lazyScreen(
  () => import('@/features/checklists'),
  'ChecklistsLayout',
);
export const ChecklistsScreen = lazyScreen(
  () => import('@/features/checklists'),
  'ChecklistsScreen',
);
export const AlbumScreen = lazyScreen(() => import('@/features/farewells'), 'AlbumScreen');
export const FarewellScreen = lazyScreen(() => import('@/features/farewells'), 'FarewellScreen');
export const NewFarewellScreen = lazyScreen(
  () => import('@/features/farewells'),
  'NewFarewellScreen',
);
export const FeedScreen = lazyScreen(() => import('@/features/feed'), 'FeedScreen');
export const ImportScreen = lazyScreen(() => import('@/features/import'), 'ImportScreen');
export const ItemScreen = lazyScreen(() => import('@/features/items'), 'ItemScreen');
export const ContentScreen = lazyScreen(() => import('@/features/library'), 'ContentScreen');
export const LibraryScreen = lazyScreen(() => import('@/features/library'), 'LibraryScreen');
export const SummaryScreen = lazyScreen(() => import('@/features/looking-back'), 'SummaryScreen');
export const NotificationsScreen = lazyScreen(
  () => import('@/features/notifications'),
  'NotificationsScreen',
);
export const OnboardingScreen = lazyScreen(
  () => import('@/features/onboarding'),
  'OnboardingScreen',
);
export const PageScreen = lazyScreen(() => import('@/features/pages'), 'PageScreen');
export const PlanScreen = lazyScreen(() => import('@/features/plan'), 'PlanScreen');
export const NewPostScreen = lazyScreen(() => import('@/features/posts'), 'NewPostScreen');
export const PostScreen = lazyScreen(() => import('@/features/posts'), 'PostScreen');
export const PrintScreen = lazyScreen(() => import('@/features/print'), 'PrintScreen');
export const EditProfileScreen = lazyScreen(
  () => import('@/features/profiles'),
  'EditProfileScreen',
);
export const FollowersScreen = lazyScreen(() => import('@/features/profiles'), 'FollowersScreen');
export const FollowingScreen = lazyScreen(() => import('@/features/profiles'), 'FollowingScreen');
export const MemberScreen = lazyScreen(() => import('@/features/profiles'), 'MemberScreen');
export const ProfileScreen = lazyScreen(() => import('@/features/profiles'), 'ProfileScreen');
export const TappedPushScreen = lazyScreen(() => import('@/features/push'), 'TappedPushScreen');
export const RecentlyDeletedScreen = lazyScreen(
  () => import('@/features/recently-deleted'),
  'RecentlyDeletedScreen',
);
export const ReorderScreen = lazyScreen(() => import('@/features/reorder'), 'ReorderScreen');
export const SearchScreen = lazyScreen(() => import('@/features/search'), 'SearchScreen');
export const SettingsScreen = lazyScreen(() => import('@/features/settings'), 'SettingsScreen');
export const ShareScreen = lazyScreen(() => import('@/features/share'), 'ShareScreen');
export const CodeScreen = lazyScreen(() => import('@/features/sign-in'), 'CodeScreen');
export const LinkScreen = lazyScreen<'LinkScreen', { linkToken: string; target: string }>(
  () => import('@/features/sign-in'),
  'LinkScreen',
);
export const WelcomeScreen = lazyScreen(() => import('@/features/sign-in'), 'WelcomeScreen');
export const SittingScreen = lazyScreen(() => import('@/features/sitting'), 'SittingScreen');
export const JoinScreen = lazyScreen(() => import('@/features/together'), 'JoinScreen');
export const JourneyLinkScreen = lazyScreen(
  () => import('@/features/together'),
  'JourneyLinkScreen',
);
export const JourneysScreen = lazyScreen(() => import('@/features/together'), 'JourneysScreen');
export const TogetherScreen = lazyScreen(() => import('@/features/together'), 'TogetherScreen');
