export { EditProfileScreen } from './edit-profile-screen';
export { MemberScreen } from './member-screen';
export { FollowersScreen, FollowingScreen } from './people-screens';
export { ProfileScreen } from './profile-screen';
