export { requireQuota, textAllowance } from './quota.ts';
