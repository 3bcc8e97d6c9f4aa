import type {AppConfig} from '@/shared/services/Services';

export const DEVELOPMENT_CONFIG: AppConfig = {
  apiBaseUrl: 'http://localhost:5050',
  supportEmail: 'support@aisleway.example',
};
