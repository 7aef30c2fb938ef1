export { RoleTabs as default } from '@/components/navigation/RoleTabs';
