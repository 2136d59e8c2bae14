export { EnterpriseLayout as default } from '@/features/signIn/EnterpriseLayout';
