export { NewPostScreen } from './new-post-screen';
export { PostButton } from './post-button';
export { PostCard } from './post-card';
export { PostScreen } from './post-screen';
export type { OutgoingPhoto } from './send-post';
export { SuspendedNotice } from './suspended-notice';
export { photoRows } from './photo-rows';
export { usePostForm } from './use-post-form';
