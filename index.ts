import { registerRootComponent } from 'expo';
import { createApp } from './src/App';
import { createPhonePlatform } from './src/infrastructure/phonePlatform';

registerRootComponent(createApp(createPhonePlatform(process.env.EXPO_PUBLIC_SERVER_URL ?? '')));
