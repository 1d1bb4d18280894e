import { registerRootComponent } from 'expo';
import { App } from './src/app.tsx';
import { nativeServices } from './src/services/native/native-services.ts';

registerRootComponent(() => <App services={nativeServices} />);
