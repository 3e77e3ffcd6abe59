import { PageScreen } from '@/lazy-screens';

// The public pages again, on a member's stack, so that Back returns to where they were.
export default PageScreen;
