import { Platform } from 'react-native';

export const HAS_NATIVE_DRIVER = Platform.OS !== 'web';
