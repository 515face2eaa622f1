export { ConfigurationScreen as default } from '@/components/configuration/ConfigurationScreen';
