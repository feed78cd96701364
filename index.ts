import { preventAutoHideAsync } from 'expo-splash-screen';

import { registerApp } from '@/src/providers/registerApp';
import { createDeviceServices } from '@/src/services/expo/deviceServices';

void preventAutoHideAsync();
registerApp(createDeviceServices());
