import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './src/app.tsx';
import { nativeServices } from './src/services/native/native-services.ts';

// SessionGate hides the splash screen once the font and the stored session have loaded.
void preventAutoHideAsync();

registerRootComponent(() => <App services={nativeServices} />);
