import { PageScreen } from '@/lazy-screens';

// A link opens the first group by name that has its route, and this one has no guard.
export default PageScreen;
