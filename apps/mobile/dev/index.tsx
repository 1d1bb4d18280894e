import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../src/app.tsx';
import { browserServices } from './browser-services.ts';
import { expoGoServices } from './expo-go-services.ts';

const services = Platform.OS === 'web' ? { ...expoGoServices, ...browserServices } : expoGoServices;

registerRootComponent(() => <App services={services} />);
