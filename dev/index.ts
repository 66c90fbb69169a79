import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../src/App';
import { createPreviewPlatform } from './previewPlatform';
import { suppressGhostClicks } from './shell/ghostClicks';
import { mountPreviewShell } from './shell/PreviewShell';

suppressGhostClicks();
mountPreviewShell();
registerRootComponent(createApp(createPreviewPlatform()));
