import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/lib/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
