import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/app.tsx';
import { browserServices } from './browser-services.ts';
import { expoGoServices } from './expo-go-services.ts';
import { createFakeStoreServices } from './fake-store-services.ts';

const deviceServices =
  Platform.OS === 'web' ? { ...expoGoServices, ...browserServices } : expoGoServices;
const services = { ...deviceServices, ...createFakeStoreServices(deviceServices) };

registerRootComponent(() => <App services={services} />);
