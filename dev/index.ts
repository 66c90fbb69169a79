import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { createPreviewPlatform } from './previewPlatform';
import { mountPreviewShell } from './shell/PreviewShell';

mountPreviewShell();
registerRootComponent(createApp(createPreviewPlatform()));
