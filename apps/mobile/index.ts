import { createDeviceServices } from '@/lib/device/phone';
import { registerApp } from '@/shell/register-app';

registerApp(createDeviceServices());
