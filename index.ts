import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/startup/App';
import { servicesOver } from './src/startup/realServices';

void preventAutoHideAsync();
const services = servicesOver(AsyncStorage);
registerRootComponent(() => createElement(App, { services }));
