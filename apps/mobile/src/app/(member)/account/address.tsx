export { AddressScreen as default } from '@/lazy-screens';
