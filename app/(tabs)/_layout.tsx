export { TabNavigator as default } from '@/src/features/shell/components/TabNavigator';
