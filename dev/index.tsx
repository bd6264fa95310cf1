import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/app/root';
import { createPlatformDependencies } from '@/src/services/platformDependencies';
import { createLocalPushChannel } from './localPushChannel';

const apiUrl = process.env.EXPO_PUBLIC_DEV_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_DEV_API_URL is not set: start the app with "npm run dev"');

const dependencies = { ...createPlatformDependencies(apiUrl), pushChannel: createLocalPushChannel() };
registerRootComponent(() => <Root dependencies={dependencies} />);
