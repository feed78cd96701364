export { JournalsScreen as default } from '@/src/features/journals/components/JournalsScreen';
