export { StatusPage, useFaultCount } from './status-page.tsx';
